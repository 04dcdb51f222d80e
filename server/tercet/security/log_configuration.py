"""JSON log lines on standard error, for structlog and the standard library alike."""

import logging
import sys

import structlog
from structlog.tracebacks import Trace, extract
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def describe_trace(trace: Trace) -> list[dict[str, object]]:
    descriptions: list[dict[str, object]] = []
    for stack in trace.stacks:
        frames = [
            f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in stack.frames
        ]
        descriptions.append({"type": stack.exc_type, "frames": frames})
        for grouped_trace in stack.exceptions:
            descriptions += describe_trace(grouped_trace)
    return descriptions


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the type and frames of each exception in the chain, outermost first.

    Messages and local variables are omitted because they can hold request values.
    """
    return describe_trace(extract(*exc_info))


def keep_first_line(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Drop the further lines of a message, where asyncio prints exception values."""
    event["event"] = str(event["event"]).partition("\n")[0]
    return event


def configure_logging(level: int = logging.INFO) -> None:
    """Log Tercet's events from `level`, and those of libraries from WARNING.

    Below WARNING, uvicorn logs client addresses and query strings.
    """
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer,
            foreign_pre_chain=[
                structlog.stdlib.add_logger_name,
                keep_first_line,
                *processors,
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
