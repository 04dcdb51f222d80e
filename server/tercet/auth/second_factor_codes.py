"""Checks authenticator codes and recovery codes. Each is accepted once."""

import re
import secrets

from pyotp import TOTP
from pyotp.exceptions import OTPVerificationError

from tercet.auth.models import SecondFactor
from tercet.auth.single_use_tokens import calculate_digest
from tercet.core.errors import ForbiddenError
from tercet.core.transaction import Transaction

RECOVERY_CODE_COUNT = 10
# Omits 0, 1, I and O, which are easily confused.
RECOVERY_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
# Six groups of four characters hold 120 bits, enough for an unsalted digest.
RECOVERY_CODE_GROUP_COUNT = 6
RECOVERY_CODE_GROUP_LENGTH = 4
CLOCK_DRIFT_STEP_COUNT = 1


def build_wrong_code_error() -> ForbiddenError:
    return ForbiddenError("wrong_code", "code is wrong or already used", field="code")


def normalise_code(code: str) -> str:
    return re.sub(r"[^0-9A-Z]", "", code.upper())


def generate_recovery_code() -> str:
    random = secrets.SystemRandom()
    return "-".join(
        "".join(random.choices(RECOVERY_CODE_ALPHABET, k=RECOVERY_CODE_GROUP_LENGTH))
        for _ in range(RECOVERY_CODE_GROUP_COUNT)
    )


def replace_recovery_codes(second_factor: SecondFactor) -> list[str]:
    codes = [generate_recovery_code() for _ in range(RECOVERY_CODE_COUNT)]
    second_factor.recovery_code_digests = [
        calculate_digest(normalise_code(code)) for code in codes
    ]
    return codes


def consume_recovery_code(second_factor: SecondFactor, code: str) -> bool:
    code_digest = calculate_digest(normalise_code(code))
    digests = second_factor.recovery_code_digests
    second_factor.recovery_code_digests = [
        digest for digest in digests if digest != code_digest
    ]
    return code_digest in digests


def consume_authenticator_code(
    transaction: Transaction, second_factor: SecondFactor, code: str
) -> bool:
    totp = TOTP(transaction.encryptor.decrypt_text(second_factor.encrypted_secret))
    try:
        timecode = totp.verify_and_get_timecode(
            normalise_code(code),
            for_time=transaction.now,
            valid_window=CLOCK_DRIFT_STEP_COUNT,
        )
    except OTPVerificationError:
        return False
    if timecode <= second_factor.last_timecode:
        return False
    second_factor.last_timecode = timecode
    return True
