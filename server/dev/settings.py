"""Settings for development and tests. The keys here are public."""

import os
from pathlib import Path

from dev.databases import get_database_url
from tercet.settings import Settings

STORAGE_DIRECTORY = Path(__file__).parents[1] / ".storage"


def create_dev_settings(**overrides: object) -> Settings:
    STORAGE_DIRECTORY.mkdir(exist_ok=True)
    defaults = {
        "database_url": get_database_url(),
        "secret_key": "development-only-secret-key-0123456789",
        "encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleS4=",
        "public_url": os.environ.get("PUBLIC_URL", "http://localhost:8081"),
        "smtp_url": "smtp://localhost:1025",
        "mail_from": "tercet@example.org",
        "storage_directory": os.environ.get("STORAGE_DIRECTORY", STORAGE_DIRECTORY),
        "forms_enabled": os.environ.get("FORMS_ENABLED", "true"),
    }
    return Settings(**defaults | overrides)
