"""The checks on the AMHP's own answers."""

import re
from operator import attrgetter

from pydantic.alias_generators import to_camel

from tercet.forms.checks.results import (
    CheckFix,
    CheckInput,
    CheckStatus,
    Finding,
    Findings,
    create_pending_finding,
    format_day_count,
    join_doctor_names,
)
from tercet.forms.comparison import is_same_text

# Section 11(5): 14 days, counting the day of the application.
MAX_LAST_SEEN_AGE_DAYS = 13
# Separates a hospital from its ward or unit.
HOSPITAL_PART_SEPARATOR = re.compile(r"[,;()]| - ")


def quote_text(text: str) -> str:
    return "“" + ", ".join(line.strip(" ,") for line in text.splitlines()) + "”"


def check_applicant_last_seen(data: CheckInput) -> Findings:
    title = "Seen within 14 days"
    if data.fields.last_seen_on is None:
        yield create_pending_finding(title)
        return
    day_count = (data.today - data.fields.last_seen_on).days
    if 0 <= day_count <= MAX_LAST_SEEN_AGE_DAYS:
        age = f"{format_day_count(day_count)} ago" if day_count else "today"
        yield Finding(CheckStatus.PASSED, title, f"You last saw the patient {age}")
    else:
        yield Finding(
            CheckStatus.FAILED,
            "Not seen within 14 days",
            "You must have seen the patient today or in the 13 days before.",
            "lastSeenOn",
        )


def check_nearest_relative_objection(data: CheckInput) -> Findings:
    title = "No objection from the nearest relative"
    relative = data.fields.nearest_relative
    if relative.status and not relative.is_identified:
        yield Finding(CheckStatus.PASSED, title, "There is nobody to consult")
    elif relative.status is None or relative.has_objected is None:
        yield create_pending_finding(title)
    elif relative.has_objected:
        yield Finding(
            CheckStatus.FAILED,
            "The nearest relative objects",
            "A section 3 application can't be made while they object.",
            "nearestRelative.hasObjected",
        )
    else:
        yield Finding(CheckStatus.PASSED, title, "They haven't objected")


def find_identity_mismatch(data: CheckInput, noun: str) -> Finding | None:
    """Compare the patient's name or address, as `noun` selects, across the forms."""
    attribute = f"patient_{noun}"
    get_value = attrgetter(attribute)
    own_value = get_value(data.fields)
    sources = [item for item in data.recommendations if get_value(item)]
    differing = [
        item for item in sources if not is_same_text(get_value(item), own_value)
    ]
    if not differing:
        return None
    title = f"The {noun} differs between forms"
    opening = f"This form says {quote_text(own_value) if own_value else 'nothing'}."
    quotations = " ".join(
        f"The one from {item.display_name} says {quote_text(get_value(item))}."
        for item in sources
    )
    value = get_value(sources[0])
    if not all(is_same_text(get_value(item), value) for item in sources):
        return Finding(
            CheckStatus.FAILED,
            title,
            f"{opening} {quotations} The doctor whose form is wrong must correct it.",
            differing[-1].get_field_path(to_camel(attribute)),
        )
    if len(sources) > 1:
        quotations = f"Both medical recommendations say {quote_text(value)}."
    return Finding(
        CheckStatus.FAILED,
        title,
        f"{opening} {quotations}",
        to_camel(attribute),
        CheckFix(label=f"Use {quote_text(value)}", value=value),
    )


def check_patient_identity(data: CheckInput) -> Findings:
    title = "Same patient on every form"
    mismatches = [find_identity_mismatch(data, noun) for noun in ("name", "address")]
    if any(mismatches):
        yield from filter(None, mismatches)
    elif data.has_two_doctors and all(
        item.patient_name and item.patient_address for item in data.recommendations
    ):
        yield Finding(CheckStatus.PASSED, title, "The name and address agree")
    else:
        yield create_pending_finding(title)


def is_hospital_listed(hospital_name: str, entries: list[str]) -> bool:
    return any(
        is_same_text(part, hospital_name)
        for entry in entries
        for part in [entry, *HOSPITAL_PART_SEPARATOR.split(entry)]
    )


def check_treatment_hospital(data: CheckInput) -> Findings:
    title = "A hospital that the doctors recommend"
    hospital_name = data.fields.hospital_name
    if not (hospital_name and data.has_two_doctors):
        yield create_pending_finding(title)
        return
    omitting = [
        item
        for item in data.recommendations
        if not is_hospital_listed(hospital_name, item.treatment_hospitals)
    ]
    if omitting:
        yield Finding(
            CheckStatus.WARNING,
            "The hospital isn't one of those recommended",
            f"{quote_text(hospital_name)} isn't named by "
            f"{join_doctor_names(omitting)}. Check with them before you sign.",
            "hospitalName",
        )
    else:
        yield Finding(CheckStatus.PASSED, title, f"Both name {hospital_name}")
