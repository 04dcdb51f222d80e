from datetime import timedelta

import structlog

from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.transaction import Transaction
from tercet.crash_reports.schemas import CrashReportRequest
from tercet.users.principal import Principal

logger = structlog.get_logger()

CRASH_REPORT_LIMIT = RateLimit("crash_report", 20, timedelta(hours=1))


async def log_crash_report(
    transaction: Transaction, principal: Principal, report: CrashReportRequest
) -> None:
    await consume_attempt(transaction, CRASH_REPORT_LIMIT, str(principal.id))
    logger.error("app_crashed", user_id=str(principal.id), **report.model_dump())
