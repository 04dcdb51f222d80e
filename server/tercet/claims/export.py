"""Exports claims as CSV, for a payer's ledger or a doctor's tax return."""

import re
from collections.abc import AsyncIterator, Callable
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Row

from tercet.audit.service import record_audit_entry
from tercet.claims.models import Claim
from tercet.claims.queries import build_claims_statement
from tercet.claims.schemas import ClaimFilters
from tercet.core.csv_export import stream_csv
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.users.models import Role, User
from tercet.users.principal import Principal

# Excel reads these as numbers: it drops leading zeros and abbreviates long values.
LOSSY_NUMBER_PATTERN = re.compile(r"0\d+|\d{12,}|\d+[Ee]\d+")


def convert_to_pounds(pence: int) -> Decimal:
    return Decimal(pence).scaleb(-2)


def convert_to_date(instant: datetime | None) -> date | None:
    return get_london_date(instant) if instant else None


def format_payment_reference(reference: str | None) -> str | None:
    is_lossy = reference and LOSSY_NUMBER_PATTERN.fullmatch(reference)
    return f"Ref {reference}" if is_lossy else reference


COLUMNS: dict[str, Callable[[Row[*tuple[Any, ...]]], object]] = {
    "Claim reference": lambda row: row.reference,
    "Status": lambda row: to_snake(row.status).replace("_", " ").capitalize(),
    "Doctor": lambda row: row.doctor_name,
    # The prefix makes the cell text, so that Excel keeps the leading zeros.
    "GMC number": lambda row: f"GMC {row.gmc_number}",
    "Paying organisation": lambda row: row.paying_org_name,
    "Assessment reference": lambda row: row.assessment_reference,
    "Assessed on": lambda row: convert_to_date(row.assessed_at),
    "Submitted on": lambda row: convert_to_date(row.submitted_at),
    "Fee type": lambda row: row.fee_type,
    "Fee (£)": lambda row: convert_to_pounds(row.fee_pence),
    "Miles": lambda row: round(row.miles, 1),
    "Rate per mile (£)": lambda row: convert_to_pounds(row.mileage_rate_pence),
    "Mileage (£)": lambda row: convert_to_pounds(row.mileage_pence),
    "Expenses (£)": lambda row: convert_to_pounds(row.expenses_pence),
    "Total (£)": lambda row: convert_to_pounds(row.total_pence),
    "Approved on": lambda row: convert_to_date(row.approved_at),
    "Approved by": lambda row: row.approver_name,
    "Paid on": lambda row: row.paid_on,
    "Payment reference": lambda row: format_payment_reference(row.payment_reference),
}


def export_claims(
    transaction: Transaction, principal: Principal, filters: ClaimFilters
) -> AsyncIterator[str]:
    org_id = principal.org_id if principal.role == Role.ADMIN else None
    record_audit_entry(
        transaction,
        principal.id,
        "claim.exported",
        org_id or principal.id,
        org_id=org_id,
    )
    statement = (
        build_claims_statement(principal, filters)
        .add_columns(Claim.approved_at, User.name.label("approver_name"))
        .outerjoin(User, User.id == Claim.approved_by_id)
        .order_by(Claim.submitted_at, Claim.number)
    )
    return stream_csv(
        transaction.resources,
        statement,
        list(COLUMNS),
        lambda row: [get_cell(row) for get_cell in COLUMNS.values()],
    )
