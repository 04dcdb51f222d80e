from tercet.auth.dependencies import SignedInUser
from tercet.core.routing import RequestTransaction, create_router
from tercet.crash_reports import service
from tercet.crash_reports.schemas import CrashReportRequest

router = create_router("crash_reports")


@router.post("/crash-reports", status_code=204)
async def create_crash_report(
    transaction: RequestTransaction, caller: SignedInUser, report: CrashReportRequest
) -> None:
    """Write a crash of the website, or of an app without Firebase, to the log."""
    await service.log_crash_report(transaction, caller, report)
