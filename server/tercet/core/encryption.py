from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet


class Encryptor:
    """Encrypts with the first of `keys` and decrypts with any of them."""

    def __init__(self, keys: Sequence[str]) -> None:
        fernet = MultiFernet([Fernet(key) for key in keys])
        self.encrypt = fernet.encrypt
        self.decrypt = fernet.decrypt
        self.rotate = fernet.rotate

    def encrypt_text(self, plaintext: str) -> bytes:
        return self.encrypt(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes) -> str:
        return self.decrypt(ciphertext).decode()

    def encrypt_optional_text(self, plaintext: str | None) -> bytes | None:
        return self.encrypt_text(plaintext) if plaintext else None

    def decrypt_optional_text(self, ciphertext: bytes | None) -> str | None:
        return self.decrypt_text(ciphertext) if ciphertext else None
