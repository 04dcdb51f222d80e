from tercet.core.encryption import Encryptor
from tercet.forms.fields import FormFields


def encrypt_fields(encryptor: Encryptor, fields: FormFields) -> bytes:
    return encryptor.encrypt_text(fields.model_dump_json(exclude_defaults=True))


def decrypt_fields(encryptor: Encryptor, ciphertext: bytes) -> FormFields:
    return FormFields.model_validate_json(encryptor.decrypt(ciphertext))
