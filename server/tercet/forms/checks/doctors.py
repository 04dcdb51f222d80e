"""The checks on the two recommending doctors."""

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
from tercet.forms.comparison import is_blank
from tercet.forms.fields import RECOMMENDING_DOCTOR_COUNT
from tercet.forms.recommendations import (
    CITATIONS_PATH,
    Recommendation,
    calculate_admit_by_date,
    get_examination_dates,
    get_form_ids,
    suggest_recommendations,
)
from tercet.forms.templates.clauses import format_long_date

# Section 12(1): at most five clear days lie between the two examinations.
MAX_EXAMINATION_INTERVAL_DAYS = 6


def suggest_citation_fix(data: CheckInput) -> CheckFix | None:
    suggested = suggest_recommendations(
        data.fields, data.template.section, data.signed_recommendations
    )
    form_ids = get_form_ids(suggested)
    if not form_ids or set(form_ids) == set(data.fields.recommendation_form_ids):
        return None
    return CheckFix(label=f"Use {join_doctor_names(suggested)}", value=form_ids)


def find_recommendation_error(
    data: CheckInput, item: Recommendation
) -> tuple[str, str] | None:
    """Return why `item` cannot be cited, and the name of the particular at fault."""
    if item.is_superseded:
        return "has been replaced by a corrected copy", "signedOn"
    if item.section not in {None, data.template.section}:
        return f"isn't for section {data.template.section.number}", "section"
    if item.signed_on and item.signed_on > data.today:
        return "is dated after this application", "signedOn"
    if item.signed_on and item.examined_on and item.signed_on < item.examined_on:
        return "is dated before the examination", "signedOn"
    return None


def find_citation_error(data: CheckInput) -> tuple[str, str | None] | None:
    """Return the first fault in the set of recommendations, and its field."""
    recommendations = data.recommendations
    if set(data.fields.recommendation_form_ids) - set(get_form_ids(recommendations)):
        return "A chosen form isn't a signed recommendation.", CITATIONS_PATH
    for item in recommendations:
        if error := find_recommendation_error(data, item):
            description, particular = error
            detail = f"The one from {item.display_name} {description}."
            return detail, item.get_field_path(particular)
    if len(recommendations) > RECOMMENDING_DOCTOR_COUNT:
        return "Choose only one joint form or two single ones.", CITATIONS_PATH
    if not recommendations:
        return "This application doesn't have any yet.", CITATIONS_PATH
    first, *others = recommendations
    if not others:
        return f"There is only one so far, from {first.display_name}.", CITATIONS_PATH
    if first.is_by_same_doctor(others[0]):
        detail = f"Both are from {first.display_name}. Two doctors must sign."
        return detail, others[0].get_field_path("doctorName")
    return None


def check_recommendations_required(data: CheckInput) -> Findings:
    if error := find_citation_error(data):
        detail, field = error
        yield Finding(
            CheckStatus.FAILED,
            "Two valid recommendations are needed",
            detail,
            field,
            suggest_citation_fix(data) if field == CITATIONS_PATH else None,
        )
    elif all(item.signed_on and item.section for item in data.recommendations):
        yield Finding(
            CheckStatus.PASSED,
            "Two medical recommendations",
            f"Signed by {join_doctor_names(data.recommendations)}",
        )
    else:
        yield create_pending_finding("Two medical recommendations")


def get_editable_path(data: CheckInput, particular: str) -> str | None:
    """Return a field for `particular`, preferring one that the caller typed."""
    item = max(data.recommendations, key=lambda item: item.item_path is not None)
    return item.get_field_path(particular)


def check_examination_interval(data: CheckInput) -> Findings:
    title = "Examinations close enough together"
    dates = get_examination_dates(data.recommendations)
    if not dates:
        yield create_pending_finding(title)
        return
    earlier, later = dates
    day_count = (later - earlier).days
    if day_count <= MAX_EXAMINATION_INTERVAL_DAYS:
        interval = f"{format_day_count(day_count)} apart" if day_count else "Same day"
        yield Finding(
            CheckStatus.PASSED, title, f"{interval}; the limit is 5 clear days"
        )
    else:
        yield Finding(
            CheckStatus.FAILED,
            "The examinations are too far apart",
            f"There are {day_count - 1} clear days between {format_long_date(earlier)} "
            f"and {format_long_date(later)}. The limit is 5.",
            get_editable_path(data, "examinedOn"),
        )


def check_section_12_approval(data: CheckInput) -> Findings:
    title = "Section 12 approval"
    approvals = [item.is_section_12_approved for item in data.recommendations]
    approved = [item for item in data.recommendations if item.is_section_12_approved]
    if approved:
        is_both = data.has_two_doctors and all(approvals)
        names = "both doctors" if is_both else join_doctor_names(approved)
        yield Finding(CheckStatus.PASSED, title, f"In date for {names}")
    elif not data.has_two_doctors or None in approvals:
        yield create_pending_finding(title)
    else:
        yield Finding(
            CheckStatus.FAILED,
            "Neither doctor is section 12 approved",
            "At least one must be approved on the day that they sign.",
            # On a joint recommendation, approval is derived and has no field.
            get_editable_path(data, "isSection12Approved")
            if data.template.is_application
            else None,
        )


def check_previous_acquaintance(data: CheckInput) -> Findings:
    title = "A doctor who knew the patient"
    acquainted = [
        item for item in data.recommendations if item.has_previous_acquaintance
    ]
    if acquainted:
        yield Finding(
            CheckStatus.PASSED, title, f"{join_doctor_names(acquainted)} knew them"
        )
    elif not is_blank(data.fields.no_acquaintance_reason):
        yield Finding(
            CheckStatus.PASSED, "No doctor knew the patient", "You have explained why"
        )
    elif not data.has_two_doctors:
        yield create_pending_finding(title)
    else:
        yield Finding(
            CheckStatus.FAILED,
            "Neither doctor knew the patient",
            "Explain why you couldn't get a doctor who did.",
            "noAcquaintanceReason",
        )


def check_admission_period(data: CheckInput) -> Findings:
    title = "Still in time to admit"
    admit_by = calculate_admit_by_date(data.recommendations)
    if admit_by is None:
        yield create_pending_finding(title)
    elif data.today <= admit_by:
        yield Finding(
            CheckStatus.PASSED, title, f"Admit by {format_long_date(admit_by)}"
        )
    else:
        yield Finding(
            CheckStatus.FAILED,
            "The recommendations have run out",
            f"The last day to admit was {format_long_date(admit_by)}. "
            "The patient must be examined again.",
            get_editable_path(data, "examinedOn"),
        )
