from types import SimpleNamespace

from tercet.key_rotation import rotate_files


async def test_rotation_skips_a_file_that_is_deleted_meanwhile(resources):
    storage = resources.storage
    paths = [storage.directory / await storage.save_file(b"receipt") for _ in range(2)]

    def delete_other_file(ciphertext):
        next(path for path in paths if path.read_bytes() != ciphertext).unlink()
        return ciphertext

    file_count = rotate_files(
        storage.directory, SimpleNamespace(rotate=delete_other_file)
    )

    assert file_count == 1
