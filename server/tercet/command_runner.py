"""Calls a service function from the command line."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar

from tercet.core.clock import SystemClock
from tercet.core.mail import SmtpMailer
from tercet.core.transaction import Transaction, create_resources, open_transaction
from tercet.migrations import require_current_schema
from tercet.realtime import SocketPublisher, create_socket_server
from tercet.settings import Settings

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def run_in_transaction(
    function: Callable[Concatenate[Transaction, ParametersT], Awaitable[ResultT]],
    *args: ParametersT.args,
    **kwargs: ParametersT.kwargs,
) -> ResultT:
    settings = Settings()
    require_current_schema(settings.database_url)
    publisher = SocketPublisher(create_socket_server(settings))
    resources = create_resources(
        settings, SystemClock(), SmtpMailer(settings), publisher
    )

    async def call_function() -> ResultT:
        try:
            async with open_transaction(resources) as transaction:
                return await function(transaction, *args, **kwargs)
        finally:
            await resources.engine.dispose()

    return asyncio.run(call_function())
