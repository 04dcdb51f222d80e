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
