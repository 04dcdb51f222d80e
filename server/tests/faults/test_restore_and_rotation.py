"""Follows the procedures of docs/deployment.md."""

import io
import shutil
import subprocess

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from pypdf import PdfReader

from dev.databases import create_database_if_missing, replace_database_name
from dev.processes import TERCET_COMMAND, TercetServer, build_environment
from tercet.core.london_time import get_london_date
from tests.factories.assessments import create_booked_assessment
from tests.factories.forms import PATIENT_NAME, build_recommendation_fields
from tests.factories.users import PASSWORD
from tests.faults.clients import sign_in_user
from tests.faults.postgres_cluster import find_postgres_program


@pytest.fixture
async def signed_form_path(session, amhp, doctor, doctor_client):
    async def send_json(method, path, body=None):
        response = await doctor_client.request(method, path, json=body)
        assert response.is_success, response.text
        return response.json()

    now = doctor_client.created_at
    assessment = await create_booked_assessment(
        session, amhp, [doctor], scheduled_at=now
    )
    form = await send_json(
        "POST", "/forms", {"assessmentId": str(assessment.id), "templateCode": "A4"}
    )
    path = f"/forms/{form['id']}"
    practitioner = {
        "userId": str(doctor.id),
        "examinedOn": get_london_date(now).isoformat(),
        "hasPreviousAcquaintance": True,
    }
    fields = build_recommendation_fields("A4") | {"practitioners": [practitioner]}
    await send_json("PATCH", path, {"fields": fields})
    form = await send_json("POST", f"{path}/share")
    confirmation = await send_json(
        "POST", "/auth/confirm", {"password": PASSWORD, "formId": form["id"]}
    )
    signature = {
        "confirmationToken": confirmation["confirmationToken"],
        "version": form["version"],
        "isDeclarationAccepted": True,
        "typedName": doctor.name,
    }
    await send_json("POST", f"{path}/signatures", signature)
    return path


async def read_form(settings, doctor, form_path):
    """Return the patient's name in the form, and the text of its PDF."""
    with TercetServer(settings) as server:
        client = await sign_in_user(server, doctor)
        form = (await client.get(form_path)).json()
        pdf = PdfReader(io.BytesIO((await client.get(f"{form_path}/pdf")).content))
    return form["fields"]["patientName"], pdf.pages[0].extract_text()


async def test_signed_form_opens_after_restore(
    settings, doctor, signed_form_path, tmp_path
):
    restored_settings = back_up_and_restore(settings, tmp_path)

    patient_name, pdf_text = await read_form(
        restored_settings, doctor, signed_form_path
    )

    assert patient_name == PATIENT_NAME
    assert PATIENT_NAME in pdf_text


async def test_signed_form_opens_with_only_the_new_key(
    settings, doctor, signed_form_path
):
    rotated_settings = rotate_key(settings)

    patient_name, pdf_text = await read_form(rotated_settings, doctor, signed_form_path)

    assert patient_name == PATIENT_NAME
    assert PATIENT_NAME in pdf_text


def back_up_and_restore(settings, directory):
    dump_path = directory / "tercet.dump"
    database_url = replace_database_name(settings.database_url, "restored")
    subprocess.check_call(
        [
            find_postgres_program("pg_dump"),
            "--format=custom",
            f"--file={dump_path}",
            settings.database_url,
        ]
    )
    storage_directory = shutil.move(settings.storage_directory, directory / "files")
    create_database_if_missing(database_url)
    subprocess.check_call(
        [
            find_postgres_program("pg_restore"),
            "--no-owner",
            "--exit-on-error",
            f"--dbname={database_url}",
            dump_path,
        ]
    )
    return settings.model_copy(
        update={"database_url": database_url, "storage_directory": storage_directory}
    )


def rotate_key(settings):
    def replace_keys(*keys):
        return settings.model_copy(
            update={"encryption_keys": SecretStr(",".join(keys))}
        )

    new_key = Fernet.generate_key().decode()
    environment = build_environment(replace_keys(new_key, *settings.fernet_keys))
    subprocess.check_call([TERCET_COMMAND, "rotate-keys"], env=environment)
    return replace_keys(new_key)
