"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self

from cryptography.fernet import Fernet
from pydantic import (
    AnyUrl,
    DirectoryPath,
    EmailStr,
    Field,
    HttpUrl,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: SecretStr
    public_url: HttpUrl
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: EmailStr
    storage_directory: DirectoryPath
    web_build_directory: DirectoryPath | None = None
    redis_url: RedisDsn | None = Field(default=None, repr=False)
    forms_enabled: bool = False
    form_wording_directory: Path | None = None

    @field_validator("encryption_keys")
    @classmethod
    def validate_encryption_keys(cls, keys: SecretStr) -> SecretStr:
        for key in keys.get_secret_value().split(","):
            Fernet(key.strip())
        return keys

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must use https unless the host is a loopback address")
        if url.path != "/":
            raise ValueError(f"must have no path, got {url.path}")
        return url

    @model_validator(mode="after")
    def validate_distinct_keys(self) -> Self:
        if self.secret_key.get_secret_value() in self.fernet_keys:
            raise ValueError("SECRET_KEY must differ from each of ENCRYPTION_KEYS")
        return self

    @property
    def fernet_keys(self) -> list[str]:
        keys = self.encryption_keys.get_secret_value()
        return [key.strip() for key in keys.split(",")]

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")
