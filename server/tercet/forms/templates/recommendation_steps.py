"""The steps of forms A3, A4, A7 and A8."""

from tercet.forms.fields import DetentionGround
from tercet.forms.templates.questions import (
    PATIENT_QUESTIONS,
    FormStep,
    QuestionKind,
    create_condition,
    create_options,
    create_question,
    create_signer_questions,
)

GROUND_LABELS: dict[str, str] = {
    DetentionGround.HEALTH: "For their own health",
    DetentionGround.SAFETY: "For their own safety",
    DetentionGround.PROTECTION_OF_OTHERS: "To protect other people",
}

PATIENT_STEP = FormStep(title="Patient", questions=PATIENT_QUESTIONS)
EXAMINATION_STEP = FormStep(
    title="Your examination",
    questions=[
        create_question(
            "practitioners",
            QuestionKind.PRACTITIONER_LIST,
            "Your examination",
            item_questions=[
                create_question(
                    "examinedOn",
                    QuestionKind.DATE,
                    "When did you last examine the patient?",
                ),
                create_question(
                    "hasPreviousAcquaintance",
                    QuestionKind.BOOLEAN,
                    "Did you know the patient before that examination?",
                ),
                *create_signer_questions(),
            ],
        )
    ],
)
GROUND_QUESTIONS = [
    create_question(
        "reasons.disorder",
        QuestionKind.PARAGRAPH,
        "What shows that they have a mental disorder?",
        hint="Say what you found, and why its nature or degree calls for hospital.",
    ),
    create_question(
        "grounds",
        QuestionKind.MULTIPLE_CHOICE,
        "Why is detention needed?",
        hint="Choose all that apply. The others are struck out.",
        options=create_options(GROUND_LABELS),
    ),
    *(
        create_question(
            f"reasons.{ground}",
            QuestionKind.PARAGRAPH,
            f"Why is it needed {label.lower()}?",
            conditions=[create_condition("grounds", ground)],
        )
        for ground, label in GROUND_LABELS.items()
    ),
]
INFORMAL_ADMISSION_QUESTION = create_question(
    "reasons.informalAdmission",
    QuestionKind.PARAGRAPH,
    "Why can't they be admitted informally?",
)

SECTION_2_RECOMMENDATION_STEPS = [
    PATIENT_STEP,
    EXAMINATION_STEP,
    FormStep(
        title="Reasons", questions=[*GROUND_QUESTIONS, INFORMAL_ADMISSION_QUESTION]
    ),
]
SECTION_3_RECOMMENDATION_STEPS = [
    PATIENT_STEP,
    EXAMINATION_STEP,
    FormStep(
        title="Reasons",
        questions=[
            *GROUND_QUESTIONS,
            create_question(
                "reasons.alternatives",
                QuestionKind.PARAGRAPH,
                "Could they be treated or cared for another way?",
                hint="Say what else is available, and why it isn't suitable.",
            ),
            INFORMAL_ADMISSION_QUESTION,
        ],
    ),
    FormStep(
        title="Treatment",
        questions=[
            create_question(
                "treatmentHospitals",
                QuestionKind.HOSPITAL_LIST,
                "Which hospitals can give the right treatment?",
                hint="If only one ward or unit can, add it after a comma.",
            )
        ],
    ),
]
