async def test_health_returns_ok(create_client):
    response = await create_client().get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_route_returns_problem_json(create_client):
    response = await create_client().get("/unknown")

    assert response.headers["Content-Type"] == "application/problem+json"
    assert response.json()["code"] == "not_found"
