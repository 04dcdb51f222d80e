from tercet.forms.encryption import encrypt_fields
from tercet.forms.fields import FormFields, Practitioner
from tercet.forms.models import Form, FormStatus
from tercet.users.models import Role
from tests.factories.rows import save_row
from tests.fakes import START_TIME

TODAY = START_TIME.date().isoformat()
PATIENT_NAME = "Siân O'Brien-Łukasiewicz"
PATIENT = {
    "patientName": PATIENT_NAME,
    "patientAddress": "Flat 1, 23 Quernmore Road\nLondon SE5 8AZ",
}
HOSPITAL_NAME = "Larkfield Hospital"
RELATIVE = {"status": "known", "name": "Tomasz Wren", "address": "4 Mill Lane, Leeds"}
SECTION_3_CODES = {"A6", "A7", "A8"}


def build_recommendation_fields(template_code):
    fields = PATIENT | {
        "grounds": ["health"],
        "reasons": {
            "disorder": "Persecutory beliefs for three weeks.",
            "health": "Has stopped eating.",
            "informalAdmission": "Declines admission.",
        },
    }
    if template_code in SECTION_3_CODES:
        fields["reasons"]["alternatives"] = "Home treatment has failed."
        fields["treatmentHospitals"] = [HOSPITAL_NAME]
    return fields


def build_application_fields(template_code):
    contact = (
        {"isConsulted": True, "hasObjected": False}
        if template_code in SECTION_3_CODES
        else {"isInformed": True}
    )
    return PATIENT | {
        "hospitalName": HOSPITAL_NAME,
        "hospitalAddress": "1 Larkfield Way, London",
        "lastSeenOn": TODAY,
        "nearestRelative": RELATIVE | contact,
    }


def build_paper_recommendation(doctor_name="Helen Ward", **fields):
    defaults = PATIENT | {
        "section": "section2",
        "doctorName": doctor_name,
        "examinedOn": TODAY,
        "signedOn": TODAY,
        "isSection12Approved": True,
        "hasPreviousAcquaintance": True,
    }
    return defaults | fields


async def create_form(
    session, encryptor, assessment, signers, template_code, status=FormStatus.DRAFT
):
    """Insert an unsigned form without answers. The first signer is its creator."""
    practitioners = [
        Practitioner(user_id=user.id) for user in signers if user.role == Role.DOCTOR
    ]
    form = Form(
        assessment_id=assessment.id,
        creator_id=signers[0].id,
        template_code=template_code,
        status=status,
        signer_ids=[signer.id for signer in signers],
        encrypted_fields=encrypt_fields(
            encryptor, FormFields(practitioners=practitioners)
        ),
        shared_at=None if status == FormStatus.DRAFT else START_TIME,
        created_at=START_TIME,
        updated_at=START_TIME,
    )
    return await save_row(session, form)
