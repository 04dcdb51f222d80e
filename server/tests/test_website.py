import httpx
import pytest

from dev.settings import create_dev_settings
from tercet.main import create_app

BUNDLE_PATH = "/_expo/static/js/web/index-0123abcd.js"


@pytest.fixture
def client(tmp_path, clock, mailer):
    (tmp_path / "index.html").write_text("<title>Tercet</title>")
    bundle = tmp_path / BUNDLE_PATH.lstrip("/")
    bundle.parent.mkdir(parents=True)
    bundle.write_text("void 0;" * 1000)
    settings = create_dev_settings(web_build_directory=tmp_path)
    app = create_app(settings=settings, clock=clock, mailer=mailer, form_wording={})
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://localhost",
        headers={"Accept": "text/html,*/*"},
    )


async def test_bundle_is_compressed(client):
    response = await client.get(BUNDLE_PATH)

    assert response.headers["Content-Encoding"] == "gzip"


async def test_bundle_is_immutable(client):
    response = await client.get(BUNDLE_PATH)

    assert "immutable" in response.headers["Cache-Control"]


async def test_deep_link_returns_index(client):
    response = await client.get("/claims/123")

    assert response.text == "<title>Tercet</title>"


@pytest.mark.parametrize("path", ["/", "/_expo/static/js/web/missing.js"])
async def test_index_is_revalidated(client, path):
    response = await client.get(path)

    assert response.headers["Cache-Control"] == "no-cache"


async def test_unknown_api_path_returns_404_problem(client):
    response = await client.get("/api/unknown", headers={"Accept": "*/*"})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
