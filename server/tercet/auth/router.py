from fastapi import APIRouter

from tercet.auth.routers import credentials, invitations, second_factors, sessions

router = APIRouter()
router.include_router(sessions.router)
router.include_router(credentials.router)
router.include_router(second_factors.router)
router.include_router(invitations.router)
