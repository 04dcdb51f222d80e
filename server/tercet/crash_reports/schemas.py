from typing import Annotated, Literal

from pydantic import Field

from tercet.core.schemas import RequestModel

# "file:line:column". No field takes free text, which could hold service user data.
StackFrame = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9_.-]{1,100}:[0-9]{1,9}:[0-9]{1,9}$")
]


class CrashReportRequest(RequestModel):
    error_name: str = Field(pattern=r"^[A-Za-z0-9_]{1,100}$")
    frames: list[StackFrame] = Field(max_length=30)
    platform: Literal["android", "ios", "web"]
    app_version: str | None = Field(default=None, pattern=r"^[A-Za-z0-9.+-]{1,40}$")
