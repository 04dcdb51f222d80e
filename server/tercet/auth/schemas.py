from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tercet.auth.passwords import MAX_PASSWORD_LENGTH
from tercet.core.fields import Email, Line
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.users.fields import PersonName
from tercet.users.schemas import ApplicationRequest

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
Token = Annotated[str, Field(min_length=1, max_length=1000)]


class DeviceOptions(RequestModel):
    device_name: Line | None = None
    use_cookie: bool = Field(
        default=False,
        description="Set an HttpOnly cookie instead of returning refreshToken.",
    )


class RegistrationRequest(ApplicationRequest, DeviceOptions):
    email: Email
    password: Password


class SignInRequest(DeviceOptions):
    email: Email
    password: Password
    code: Line | None = Field(
        default=None, description="An authenticator code or a recovery code."
    )


class RefreshTokenRequest(RequestModel):
    """Without `refreshToken`, the token is read from the cookie."""

    refresh_token: Token | None = None
    use_cookie: bool = False


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str | None


class SignedInDevice(ResponseModel):
    id: UUID
    name: str | None
    is_browser: bool
    is_current: bool
    last_active_at: datetime
    created_at: datetime


class PasswordCheckRequest(RequestModel):
    password: Password


class IdentityConfirmationRequest(PasswordCheckRequest):
    form_id: UUID


class IdentityConfirmation(ResponseModel):
    confirmation_token: str


class PasswordChangeRequest(PasswordCheckRequest):
    new_password: Password


class EmailChangeRequest(PasswordCheckRequest):
    email: Email


class ResetLinkRequest(RequestModel):
    email: Email


class LinkTokenRequest(RequestModel):
    token: Token


class PasswordResetRequest(LinkTokenRequest):
    new_password: Password


class SecondFactorStatus(ResponseModel):
    recovery_code_count: int


class SecondFactorSetup(ResponseModel):
    secret: str
    provisioning_uri: str
    recovery_codes: list[str]


class AuthenticatorCodeRequest(RequestModel):
    code: Line


class RecoveryCodes(ResponseModel):
    recovery_codes: list[str]


class InvitationRequest(RequestModel):
    id: UUID | None = None
    email: Email


class Invitation(ResponseModel):
    id: UUID
    email: str
    created_at: datetime
    expires_at: datetime


class InvitationPreview(ResponseModel):
    email: str
    organisation_name: str


class InvitationAcceptanceRequest(LinkTokenRequest, DeviceOptions):
    name: PersonName
    password: Password
