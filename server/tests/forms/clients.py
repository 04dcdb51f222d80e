"""Drives the form endpoints as the participants of one assessment."""

from dataclasses import dataclass
from io import BytesIO

from pypdf import PdfReader

from tests.factories.forms import (
    TODAY,
    build_application_fields,
    build_recommendation_fields,
)
from tests.factories.users import PASSWORD

STROKES = [[[0.1, 0.8], [0.3, 0.2], [0.5, 0.7], [0.9, 0.4]]]
JOINT_CODES = {"A3", "A7"}
SINGLE_CODES_BY_APPLICATION = {"A2": "A4", "A6": "A8"}


def read_body(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_checks(form, code):
    return [check for check in form["checks"] if check["code"] == code]


def get_check(form, code):
    (check,) = get_checks(form, code)
    return check


def extract_pages(pdf):
    pages = PdfReader(BytesIO(pdf)).pages
    return [" ".join(page.extract_text().split()) for page in pages]


class FormsClient:
    def __init__(self, http, user, assessment):
        self.http = http
        self.user = user
        self.assessment = assessment

    async def post_form(self, template_code, **body):
        body |= {"assessmentId": str(self.assessment.id), "templateCode": template_code}
        return await self.http.post("/forms", json=body)

    async def create_form(self, template_code):
        return read_body(await self.post_form(template_code))

    async def get_resource(self, form, suffix="", **params):
        return await self.http.get(f"/forms/{form['id']}{suffix}", params=params)

    async def read_form(self, form):
        return read_body(await self.get_resource(form))

    async def list_forms(self, **params):
        return read_body(await self.http.get("/forms", params=params))["items"]

    async def patch_form(self, form, fields, **body):
        return await self.http.patch(
            f"/forms/{form['id']}", json={"fields": fields, **body}
        )

    async def update_fields(self, form, **fields):
        version = (await self.read_form(form))["version"]
        return read_body(await self.patch_form(form, fields, version=version))

    async def update_examination(self, form, **fields):
        defaults = {
            "userId": str(self.user.id),
            "examinedOn": TODAY,
            "hasPreviousAcquaintance": True,
        }
        return await self.update_fields(form, practitioners=[defaults | fields])

    async def post_action(self, form, action):
        return await self.http.post(f"/forms/{form['id']}/{action}")

    async def run_action(self, form, action):
        return read_body(await self.post_action(form, action))

    async def confirm_password(self, form):
        response = await self.http.post(
            "/auth/confirm", json={"password": PASSWORD, "formId": form["id"]}
        )
        return read_body(response)["confirmationToken"]

    async def post_signature(self, form, token=None, **body):
        defaults = {
            "confirmationToken": token or await self.confirm_password(form),
            "version": form["version"],
            "isDeclarationAccepted": True,
            "strokes": STROKES,
        }
        return await self.http.post(
            f"/forms/{form['id']}/signatures", json=defaults | body
        )

    async def sign_form(self, form, **body):
        return read_body(await self.post_signature(form, **body))

    async def share_recommendation(
        self, template_code="A4", examination=None, **fields
    ):
        """Create and share a recommendation with all of this doctor's answers."""
        form = await self.create_form(template_code)
        await self.update_fields(
            form, **build_recommendation_fields(template_code) | fields
        )
        await self.update_examination(form, **examination or {})
        return await self.run_action(form, "share")

    async def sign_recommendation(self, *args, **kwargs):
        return await self.sign_form(await self.share_recommendation(*args, **kwargs))

    async def share_application(self, template_code="A2", **fields):
        form = await self.create_form(template_code)
        await self.update_fields(
            form, **build_application_fields(template_code) | fields
        )
        return await self.run_action(form, "share")

    async def read_pdf_pages(self, form, **params):
        response = await self.get_resource(form, "/pdf", **params)
        return extract_pages(response.raise_for_status().content)


@dataclass
class Team:
    organisation: object
    assessment: object
    amhp: FormsClient
    doctor: FormsClient
    second_doctor: FormsClient

    async def share_joint_recommendation(self, template_code="A3", **fields):
        form = await self.doctor.share_recommendation(template_code, **fields)
        return await self.second_doctor.update_examination(form)

    async def sign_recommendations(self, template_code="A4", **fields):
        return [
            await doctor.sign_recommendation(template_code, **fields)
            for doctor in (self.doctor, self.second_doctor)
        ]

    async def share_supported_application(self, template_code="A2", **fields):
        """Share an application that cites two signed recommendations."""
        await self.sign_recommendations(SINGLE_CODES_BY_APPLICATION[template_code])
        return await self.amhp.share_application(template_code, **fields)

    async def create_signed_form(self, template_code, **fields):
        if template_code in SINGLE_CODES_BY_APPLICATION:
            form = await self.share_supported_application(template_code, **fields)
            return await self.amhp.sign_form(form)
        if template_code in JOINT_CODES:
            form = await self.share_joint_recommendation(template_code, **fields)
            await self.doctor.sign_form(form)
            return await self.second_doctor.sign_form(
                form, strokes=None, typedName=self.second_doctor.user.name
            )
        return await self.doctor.sign_recommendation(template_code, **fields)
