import psycopg
import pytest

from dev.databases import create_temporary_database
from tercet.migrations import apply_migrations
from tercet.postcodes import loading, sources
from tercet.postcodes.loading import load_postcodes_if_outdated


@pytest.fixture
def loaded_database_url(monkeypatch):
    """A database that holds the postcodes of the UB area. None starts with Q."""
    monkeypatch.setattr(loading, "POSTCODE_INITIALS", "QU")
    with create_temporary_database() as url:
        apply_migrations(url)
        load_postcodes_if_outdated(url)
        yield url


def fetch_values(database_url, query):
    with psycopg.connect(database_url) as connection:
        return [value for (value,) in connection.execute(query)]


def test_load_fills_postcodes_and_their_districts(loaded_database_url):
    area_names = fetch_values(
        loaded_database_url,
        "SELECT area_name FROM postcodes, postcode_districts"
        " WHERE postcode = 'UB8 3NN' AND district = 'UB8'",
    )

    assert area_names == ["Hillingdon"]


def test_load_restores_indexes(loaded_database_url):
    index_names = fetch_values(
        loaded_database_url,
        "SELECT indexname FROM pg_indexes WHERE tablename = 'postcodes' ORDER BY 1",
    )

    assert index_names == ["ix_postcodes_point", "pk_postcodes"]


def test_load_skips_current_edition(loaded_database_url):
    assert load_postcodes_if_outdated(loaded_database_url) is False


def test_load_replaces_outdated_edition(loaded_database_url, monkeypatch):
    monkeypatch.setattr(loading, "get_installed_edition", lambda: "newer")
    monkeypatch.setattr(loading, "POSTCODE_INITIALS", "F")

    load_postcodes_if_outdated(loaded_database_url)

    query = "SELECT DISTINCT left(postcode, 1) FROM postcodes"
    assert fetch_values(loaded_database_url, query) == ["F"]


def test_failed_load_keeps_previous_rows(loaded_database_url, monkeypatch):
    def raise_read_error(initial):
        raise OSError(f"cannot read the postcodes of {initial}")

    monkeypatch.setattr(loading, "get_installed_edition", lambda: "newer")
    monkeypatch.setattr(sources, "read_postcodes", raise_read_error)

    with pytest.raises(OSError, match="cannot read"):
        load_postcodes_if_outdated(loaded_database_url)

    query = "SELECT DISTINCT left(postcode, 1) FROM postcodes"
    assert fetch_values(loaded_database_url, query) == ["U"]
