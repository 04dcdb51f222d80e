"""Edits, shares and voids a form."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from tercet.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    require_current_version,
)
from tercet.core.transaction import Transaction
from tercet.forms.actions import FormAction, require_action
from tercet.forms.announcements import announce_change
from tercet.forms.context import FormContext, audit_form_action, load_form_for_update
from tercet.forms.encryption import (
    decrypt_field_authors,
    encrypt_field_authors,
    encrypt_fields,
)
from tercet.forms.fields import FormFields
from tercet.forms.models import FormStatus
from tercet.forms.reading import build_form_detail
from tercet.forms.schemas import FormDetail, FormUpdateRequest
from tercet.forms.wording import FormWording
from tercet.users.principal import Principal

PRACTITIONERS_PATH = "practitioners"


def merge_practitioners(
    current: list[dict[str, Any]], changes: list[dict[str, Any]], editor_id: UUID
) -> list[dict[str, Any]]:
    entries = {entry["userId"]: entry for entry in current}
    for change in changes:
        user_id = change["userId"]
        entry = entries.get(user_id)
        if entry is None or (user_id != str(editor_id) and entry | change != entry):
            raise ForbiddenError(
                "practitioner_not_editable",
                "only the practitioner with the caller's userId can be changed",
                field=f"fields.{PRACTITIONERS_PATH}",
            )
        entries[user_id] = entry | change
    return list(entries.values())


def merge_fields(
    current: FormFields, changes: FormFields, editor_id: UUID
) -> FormFields:
    answers = current.dump_answers()
    for name, change in changes.dump_answers(exclude_unset=True).items():
        if name == PRACTITIONERS_PATH:
            answers[name] = merge_practitioners(answers[name], change, editor_id)
        elif isinstance(change, dict):
            answers[name] |= change
        else:
            answers[name] = change
    return FormFields.model_validate(answers)


def find_changed_paths(before: dict[str, Any], after: dict[str, Any]) -> Iterator[str]:
    for name, value in after.items():
        if isinstance(value, dict):
            for path in find_changed_paths(before[name], value):
                yield f"{name}.{path}"
        elif value != before[name]:
            yield name


def require_template_field(context: FormContext, path: str) -> None:
    if all(question.path != path for question in context.template.questions):
        raise InvalidInputError(
            "field_not_in_template",
            f"{path} is not a field of form {context.template.code}",
            field=f"fields.{path}",
        )


def record_field_authors(
    transaction: Transaction,
    context: FormContext,
    paths: list[str],
    version: int | None,
) -> None:
    """Attribute `paths` to the caller, who needs a `version` to take over another's."""
    form, editor_id = context.form, str(context.principal.id)
    authors = decrypt_field_authors(transaction.encryptor, form.encrypted_field_authors)
    for path in set(paths) - {PRACTITIONERS_PATH}:
        if version is None and authors.get(path, editor_id) != editor_id:
            raise ConflictError(
                "stale_version",
                f"version is required to replace another user's value of {path}",
                params={"currentVersion": form.version},
            )
        authors[path] = editor_id
    form.encrypted_field_authors = encrypt_field_authors(transaction.encryptor, authors)


async def update_form(
    transaction: Transaction,
    principal: Principal,
    form_id: UUID,
    request: FormUpdateRequest,
    wording: FormWording,
) -> FormDetail:
    context = await load_form_for_update(transaction, principal, form_id)
    form = context.form
    require_action(context, FormAction.EDIT)
    require_current_version(form.version, request.version)
    fields = merge_fields(context.fields, request.fields, principal.id)
    paths = list(
        find_changed_paths(context.fields.dump_answers(), fields.dump_answers())
    )
    for path in paths:
        require_template_field(context, path)
    if paths:
        record_field_authors(transaction, context, paths, request.version)
        context.fields = fields
        form.encrypted_fields = encrypt_fields(transaction.encryptor, fields)
        form.version += 1
        form.updated_at = transaction.now
        announce_change(transaction, context, "form:changed")
    audit_form_action(transaction, context, "form.edited" if paths else "form.read")
    return await build_form_detail(transaction, context, wording)


async def share_form(
    transaction: Transaction, principal: Principal, form_id: UUID, wording: FormWording
) -> FormDetail:
    context = await load_form_for_update(transaction, principal, form_id)
    require_action(context, FormAction.SHARE)
    context.form.status = FormStatus.SHARED
    context.form.shared_at = context.form.updated_at = transaction.now
    audit_form_action(transaction, context, "form.shared")
    announce_change(transaction, context, "form:shared", "formShared")
    return await build_form_detail(transaction, context, wording)


async def void_form(
    transaction: Transaction, principal: Principal, form_id: UUID, wording: FormWording
) -> FormDetail:
    context = await load_form_for_update(transaction, principal, form_id)
    require_action(context, FormAction.VOID)
    context.form.status = FormStatus.VOID
    context.form.updated_at = transaction.now
    audit_form_action(transaction, context, "form.voided")
    announce_change(transaction, context, "form:changed", "formVoided")
    return await build_form_detail(transaction, context, wording)
