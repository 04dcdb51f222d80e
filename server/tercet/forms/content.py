"""What a signature is bound to: the wording and the answers."""

import hashlib
import json

from tercet.forms.context import FormContext
from tercet.forms.models import Form
from tercet.forms.wording import FormWording, TemplateWording


def get_effective_wording(form: Form, wording: FormWording) -> TemplateWording:
    """Return the wording of the first signature, or else the current wording."""
    if form.signed_wording is None:
        return wording[form.template_code]
    return TemplateWording.model_validate(form.signed_wording)


def calculate_content_hash(context: FormContext, wording: FormWording) -> str:
    content = {
        "formId": str(context.form.id),
        "templateCode": context.form.template_code,
        "wording": get_effective_wording(context.form, wording).paragraphs,
        # Without defaults, so that adding a field leaves existing hashes valid.
        "fields": context.fields.model_dump(
            mode="json", by_alias=True, exclude_defaults=True
        ),
    }
    return hashlib.sha256(json.dumps(content, sort_keys=True).encode()).hexdigest()
