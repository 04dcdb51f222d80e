"""Password hashing, outside the event loop because a hash takes about 300 ms."""

import asyncio

from passlib.context import CryptContext

# Plain bcrypt ignores every byte after the 72nd.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(password_context.verify, password, password_hash)
