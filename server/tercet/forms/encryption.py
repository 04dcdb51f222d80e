import json

from tercet.core.encryption import Encryptor
from tercet.forms.fields import FormFields


def encrypt_fields(encryptor: Encryptor, fields: FormFields) -> bytes:
    return encryptor.encrypt_text(fields.model_dump_json(exclude_defaults=True))


def decrypt_fields(encryptor: Encryptor, ciphertext: bytes) -> FormFields:
    return FormFields.model_validate_json(encryptor.decrypt(ciphertext))


def encrypt_field_authors(encryptor: Encryptor, authors: dict[str, str]) -> bytes:
    return encryptor.encrypt_text(json.dumps(authors))


def decrypt_field_authors(
    encryptor: Encryptor, ciphertext: bytes | None
) -> dict[str, str]:
    return json.loads(encryptor.decrypt(ciphertext)) if ciphertext else {}
