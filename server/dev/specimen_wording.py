"""Form wording for development and tests. It has no legal effect."""

from tercet.forms.templates.registry import PURPOSES, TEMPLATES, Template
from tercet.forms.wording import FormWording, TemplateWording

# Keyed by clause name. Phrases around a slash have their clause's word counts.
PARAGRAPHS = {
    "reference": "Form {code} (specimen)",
    "heading": "{title}: hospital admission for {purpose}",
    "purpose": "The admission is for {purpose}, under section {section}.",
    "continuation": "[Longer answers run on to the next page]",
    "signature": "Signature Dated",
    "copyright": "Specimen text.",
    "publisher": "Written for Tercet.",
    "website": "The official forms are on GOV.UK.",
    "licence": "This is not the prescribed wording.",
    "third_party_rights": "Nobody can be detained on the strength of this document.",
    # Recommendations
    "practitioner": "Recommending doctor [name, work address and email]",
    "recommended_patient": "Hospital admission is advised for [name and address]",
    "examination": "My most recent examination took place on [date]",
    "acquaintance": "*I already knew this person when I examined them.",
    "section_12_approval": "*I hold section 12 approval.",
    "practitioner_instruction": "<*Struck out where untrue>",
    "opinion": "The clinical view is that",
    "disorder": (
        "this person has a mental disorder whose kind or severity calls for "
        "{purpose} as an inpatient,"
    ),
    "conjunction": "and also that",
    "necessity": "a stay in hospital is needed",
    "health_ground": "to look after their health",
    "safety_ground": "to keep them safe",
    "protection_ground": "to keep other people safe",
    "grounds_instruction": "<Grounds that are not relied on are struck out>",
    "inpatient_treatment": "so that they can be treated there,",
    "detention_required": "only detention makes that treatment possible.",
    "reasons_introduction": "That view rests on what follows.",
    "reasons": "[The findings, each ground, and why a voluntary stay will not do]",
    "treatment_availability": "Treatment that suits this person can be given at",
    "treatment_hospitals": "[each hospital, with the ward or unit where it matters]",
    "approval_note": "One or both of these doctors must hold section 12 approval.",
    # Applications
    "hospital": "For the attention of [the admitting hospital and its address]",
    "applicant": "From [the applicant's name, work address and email]",
    "patient": "Please admit [name and address]",
    "acting_authority": "I make this request for [local authority]",
    "amhp_approval": "My approval as an AMHP comes from <one is struck out>",
    "same_authority": "the same council",
    "approving_authority": "[another council]",
    "identified_instruction": "Where the nearest relative has been identified:",
    "consulted_instruction": "Where the nearest relative's view has been sought:",
    "relative_choice_instruction": "Only one of the next two items stands.",
    "relative": "The person named here [name and address]",
    "consulted_relative": "I sought the view of this person, who [name and address]",
    "relationship": "is, as far as I can tell, the nearest relative.",
    "authorisation": (
        "acts as nearest relative by a court order/the relative's own delegation* "
        "<*One is struck out>"
    ),
    "relative_informed": (
        "They know/do not know* from me about this request and their right to "
        "discharge. <*One is struck out>"
    ),
    "no_objection": "Neither my council nor I have had an objection from them.",
    "unidentified_instruction": "Where no nearest relative has been identified:",
    "not_consulted_instruction": "Where no view has been sought, one item stands:",
    "relative_not_ascertained": "I could not find out who the nearest relative is.",
    "no_relative": "As far as I can tell, nobody qualifies as nearest relative.",
    "capacity_introduction": "appears to be",
    "relative_capacity": "the nearest relative,",
    "authorised_capacity": "acting in the nearest relative's place,",
    "capacity_instruction": "<One is struck out>",
    "not_consulted_reason": (
        "and seeking their view cannot sensibly be done/would take too long "
        "<one is struck out> for these reasons:"
    ),
    "remainder_instruction": "For every application:",
    "last_seen": "My latest meeting with this person was on [date]",
    "last_seen_period": "That is inside the 14 days that end with my signature.",
    "interview": "Having spoken with them, I judge detention to be the best course.",
    "recommendations": "Two doctors support this request in writing.",
    "no_acquaintance_reason": "Where both doctors were new to this person, the cause:",
}


def build_specimen_wording(template: Template) -> TemplateWording:
    values = {
        "code": template.code,
        "title": template.title,
        "section": template.section.number,
        "purpose": PURPOSES[template.section],
    }
    return TemplateWording(
        paragraphs=tuple(
            PARAGRAPHS[clause.name].format_map(values) for clause in template.clauses
        ),
        is_specimen=True,
    )


SPECIMEN_WORDING: FormWording = {
    code: build_specimen_wording(template) for code, template in TEMPLATES.items()
}
