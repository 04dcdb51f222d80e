"""Encrypted files on the server's disk."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import structlog

from tercet.core.encryption import Encryptor
from tercet.core.errors import UnavailableError

logger = structlog.get_logger()


def write_file_atomically(path: Path, content: bytes) -> None:
    """Write `content` durably, so that `path` never holds part of it."""
    path.parent.mkdir(mode=0o700, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("storage_unavailable", reason=error.strerror)
        raise UnavailableError(
            "storage_unavailable", "STORAGE_DIRECTORY is unavailable"
        ) from error


class FileStorage:
    def __init__(self, directory: Path, encryptor: Encryptor) -> None:
        self.directory = directory
        self.encryptor = encryptor

    async def save_file(self, content: bytes) -> str:
        """Store `content` under a generated name and return its relative path."""
        name = uuid4().hex
        relative_path = f"{name[:2]}/{name}"
        ciphertext = await asyncio.to_thread(self.encryptor.encrypt, content)
        with translate_storage_errors():
            await asyncio.to_thread(
                write_file_atomically, self.directory / relative_path, ciphertext
            )
        return relative_path

    async def read_file(self, relative_path: str) -> bytes:
        path = self.directory / relative_path
        with translate_storage_errors():
            ciphertext = await asyncio.to_thread(path.read_bytes)
        return await asyncio.to_thread(self.encryptor.decrypt, ciphertext)

    async def delete_file(self, relative_path: str) -> None:
        path = self.directory / relative_path
        with translate_storage_errors():
            await asyncio.to_thread(path.unlink, missing_ok=True)
