"""The steps of forms A2 and A6."""

from tercet.forms.fields import (
    ActSection,
    NotConsultedGround,
    RelativeAuthoriser,
    RelativeStatus,
)
from tercet.forms.templates.questions import (
    PATIENT_QUESTIONS,
    FormStep,
    Question,
    QuestionKind,
    create_condition,
    create_options,
    create_question,
    create_signer_questions,
)

IS_RELATIVE_IDENTIFIED = create_condition(
    "nearestRelative.status", RelativeStatus.KNOWN, RelativeStatus.AUTHORISED
)
IS_RELATIVE_NOT_CONSULTED = create_condition("nearestRelative.isConsulted", False)

ADMISSION_QUESTIONS = [
    *PATIENT_QUESTIONS,
    create_question(
        "lastSeenOn", QuestionKind.DATE, "When did you last see the patient?"
    ),
    create_question(
        "hospitalName",
        QuestionKind.HOSPITAL,
        "Admitting hospital",
        address_path="hospitalAddress",
    ),
    create_question("hospitalAddress", QuestionKind.ADDRESS, "Hospital's address"),
]
RELATIVE_QUESTIONS = [
    create_question(
        "nearestRelative.status",
        QuestionKind.CHOICE,
        "Who is the nearest relative?",
        options=create_options(
            {
                RelativeStatus.KNOWN: "I know who it is",
                RelativeStatus.AUTHORISED: "Someone is authorised to act as them",
                RelativeStatus.NOT_ASCERTAINED: "I couldn't find out",
                RelativeStatus.NONE: "The patient has none",
            }
        ),
    ),
    create_question(
        "nearestRelative.name",
        QuestionKind.LINE,
        "Their full name",
        conditions=[IS_RELATIVE_IDENTIFIED],
    ),
    create_question(
        "nearestRelative.address",
        QuestionKind.ADDRESS,
        "Their address",
        conditions=[IS_RELATIVE_IDENTIFIED],
    ),
    create_question(
        "nearestRelative.authorisedBy",
        QuestionKind.CHOICE,
        "Who authorised them?",
        options=create_options(
            {
                RelativeAuthoriser.COUNTY_COURT: "A county court",
                RelativeAuthoriser.NEAREST_RELATIVE: "The nearest relative",
            }
        ),
        conditions=[
            create_condition("nearestRelative.status", RelativeStatus.AUTHORISED)
        ],
    ),
]
INFORMED_QUESTION = create_question(
    "nearestRelative.isInformed",
    QuestionKind.BOOLEAN,
    "Have you told them about this application and their power to discharge?",
    conditions=[IS_RELATIVE_IDENTIFIED],
)
CONSULTATION_QUESTIONS = [
    create_question(
        "nearestRelative.isConsulted",
        QuestionKind.BOOLEAN,
        "Have you consulted them?",
        conditions=[IS_RELATIVE_IDENTIFIED],
    ),
    create_question(
        "nearestRelative.notConsultedGround",
        QuestionKind.CHOICE,
        "Why haven't you consulted them?",
        options=create_options(
            {
                NotConsultedGround.NOT_PRACTICABLE: "It isn't reasonably practicable",
                NotConsultedGround.UNREASONABLE_DELAY: "The delay is unreasonable",
            }
        ),
        conditions=[IS_RELATIVE_IDENTIFIED, IS_RELATIVE_NOT_CONSULTED],
    ),
    create_question(
        "nearestRelative.notConsultedReason",
        QuestionKind.PARAGRAPH,
        "Your reasons for not consulting them",
        conditions=[IS_RELATIVE_IDENTIFIED, IS_RELATIVE_NOT_CONSULTED],
    ),
    # Under section 11(4), an objection bars the application even without consultation.
    create_question(
        "nearestRelative.hasObjected",
        QuestionKind.BOOLEAN,
        "Have they objected, to you or to your local authority?",
        conditions=[IS_RELATIVE_IDENTIFIED],
    ),
]
PAPER_QUESTIONS = [
    create_question(
        "section",
        QuestionKind.CHOICE,
        "Which form did the doctor use?",
        options=create_options(
            {
                ActSection.SECTION_2: "A3 or A4, for section 2",
                ActSection.SECTION_3: "A7 or A8, for section 3",
            }
        ),
    ),
    create_question("doctorName", QuestionKind.LINE, "Doctor's full name"),
    create_question(
        "gmcNumber", QuestionKind.GMC_NUMBER, "GMC number", is_required=False
    ),
    create_question("examinedOn", QuestionKind.DATE, "Date of the examination"),
    create_question("signedOn", QuestionKind.DATE, "Date of the signature"),
    create_question(
        "isSection12Approved",
        QuestionKind.BOOLEAN,
        "Was the doctor section 12 approved when they signed?",
    ),
    create_question(
        "hasPreviousAcquaintance",
        QuestionKind.BOOLEAN,
        "Did the doctor already know the patient?",
    ),
    create_question("patientName", QuestionKind.LINE, "Patient's name, as written"),
    create_question(
        "patientAddress", QuestionKind.ADDRESS, "Patient's address, as written"
    ),
]
PAPER_HOSPITALS_QUESTION = create_question(
    "treatmentHospitals", QuestionKind.HOSPITAL_LIST, "Hospitals that it names"
)
APPLICANT_QUESTIONS = [
    *create_signer_questions("applicant."),
    create_question(
        "actingAuthority", QuestionKind.LINE, "Local authority you are acting for"
    ),
    create_question(
        "approvingAuthority",
        QuestionKind.LINE,
        "Local authority that approved you",
        hint="Leave this empty if it's the same one.",
        is_required=False,
    ),
]


def create_application_steps(
    relative_questions: list[Question], paper_questions: list[Question]
) -> list[FormStep]:
    recommendation_questions = [
        create_question(
            "recommendationFormIds",
            QuestionKind.RECOMMENDATION_LIST,
            "Recommendations signed in Tercet",
            hint="You need one joint recommendation or two single ones.",
            is_required=False,
        ),
        create_question(
            "paperRecommendations",
            QuestionKind.PAPER_LIST,
            "Recommendations on paper",
            hint="Copy each doctor's details from the paper, so they can be checked.",
            is_required=False,
            item_questions=paper_questions,
        ),
        create_question(
            "noAcquaintanceReason",
            QuestionKind.PARAGRAPH,
            "Why couldn't you get a doctor who knew the patient?",
            hint="Only needed if neither doctor knew them.",
            is_required=False,
        ),
    ]
    return [
        FormStep(title="Patient and hospital", questions=ADMISSION_QUESTIONS),
        FormStep(title="Nearest relative", questions=relative_questions),
        FormStep(title="Recommendations", questions=recommendation_questions),
        FormStep(title="Your details", questions=APPLICANT_QUESTIONS),
    ]


SECTION_2_APPLICATION_STEPS = create_application_steps(
    [*RELATIVE_QUESTIONS, INFORMED_QUESTION], PAPER_QUESTIONS
)
SECTION_3_APPLICATION_STEPS = create_application_steps(
    [*RELATIVE_QUESTIONS, *CONSULTATION_QUESTIONS],
    [*PAPER_QUESTIONS, PAPER_HOSPITALS_QUESTION],
)
