import asyncio
from contextlib import asynccontextmanager

import httpx
import psutil
import psycopg
import pytest
from sqlalchemy import select, text

from tercet.assessments.models import Assessment
from tests.faults.clients import post_assessment, retry_until_acknowledged, wait_until


@asynccontextmanager
async def block_write(postgres_cluster, session, client):
    """Start a write, and hold it inside its transaction until the block ends."""
    async with await psycopg.AsyncConnection.connect(
        postgres_cluster.url
    ) as connection:
        await connection.execute("LOCK TABLE audit_entries")
        write = asyncio.create_task(post_assessment(client))
        await wait_until(
            lambda: session.scalar(
                text("SELECT count(*) FROM pg_locks WHERE NOT granted")
            )
        )
        yield write


async def test_write_of_killed_worker_is_applied_once_on_retry(
    server, postgres_cluster, session, amhp_client
):
    async with block_write(postgres_cluster, session, amhp_client) as write:
        for worker in server.list_workers():
            worker.kill()
        with pytest.raises(httpx.TransportError):
            await write

    assessment = await retry_until_acknowledged(amhp_client)

    assessment_ids = await session.scalars(select(Assessment.id))
    assert list(map(str, assessment_ids)) == [assessment["id"]]


async def test_shutdown_completes_request_in_progress(
    server, postgres_cluster, session, amhp_client
):
    workers = server.list_workers()

    async def has_stopped_accepting():
        return not any(is_accepting(worker) for worker in workers)

    async with block_write(postgres_cluster, session, amhp_client) as write:
        server.process.terminate()
        await wait_until(has_stopped_accepting)

    assert (await write).status_code == 201
    assert server.process.wait() == 0


def is_accepting(worker):
    try:
        return any(
            connection.status == psutil.CONN_LISTEN
            for connection in worker.net_connections()
        )
    except psutil.NoSuchProcess:
        return False


def kill_workers(server, postgres_cluster):
    for worker in server.list_workers():
        worker.kill()


def restart_postgres(server, postgres_cluster):
    postgres_cluster.crash()
    postgres_cluster.start()


@pytest.mark.parametrize("inject_fault", [kill_workers, restart_postgres])
async def test_fault_under_load_loses_and_doubles_no_write(
    server, postgres_cluster, session, amhp_client, inject_fault
):
    writes = [
        asyncio.create_task(retry_until_acknowledged(amhp_client, f"LAM-{index}"))
        for index in range(90)
    ]
    await asyncio.wait(writes, return_when=asyncio.FIRST_COMPLETED)

    await asyncio.to_thread(inject_fault, server, postgres_cluster)

    acknowledged_ids = [
        assessment["id"] for assessment in await asyncio.gather(*writes)
    ]
    stored_ids = await session.scalars(select(Assessment.id))
    assert sorted(map(str, stored_ids)) == sorted(acknowledged_ids)
