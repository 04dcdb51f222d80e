import pytest

from tercet.core.errors import UnavailableError


async def test_saved_file_reads_back(resources):
    path = await resources.storage.save_file(b"receipt")

    assert await resources.storage.read_file(path) == b"receipt"


async def test_saved_file_is_encrypted(resources, settings):
    path = await resources.storage.save_file(b"receipt")

    assert b"receipt" not in (settings.storage_directory / path).read_bytes()


async def test_missing_directory_raises_unavailable_error(resources, settings):
    settings.storage_directory.rmdir()

    with pytest.raises(UnavailableError, match="STORAGE_DIRECTORY"):
        await resources.storage.save_file(b"receipt")
