"""The router factory, and the dependencies and responses that routers share."""

from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import StreamingResponse
from fastapi.routing import APIRoute

from tercet.core.idempotency import DuplicateRequestError, store_idempotent_response
from tercet.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from tercet.core.transaction import Transaction, open_transaction


class TransactionalRoute(APIRoute):
    """Runs a request in one transaction, which commits before the response is sent."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            async with open_transaction(request.app.state.resources) as transaction:
                request.state.transaction = transaction
                try:
                    response = await call_endpoint(request)
                except DuplicateRequestError as duplicate:
                    return duplicate.response
                store_idempotent_response(request, transaction, response)
                return response

        return handle_request


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def build_csv_response(content: AsyncIterator[str], file_name: str) -> CsvResponse:
    return CsvResponse(
        content, headers={"Content-Disposition": f'attachment; filename="{file_name}"'}
    )


def create_router(tag: str) -> APIRouter:
    return APIRouter(tags=[tag], route_class=TransactionalRoute)


async def get_transaction(request: Request) -> Transaction:
    transaction: Transaction = request.state.transaction
    return transaction


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestTransaction = Annotated[Transaction, Depends(get_transaction)]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]
