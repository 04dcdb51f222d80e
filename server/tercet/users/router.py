from tercet.core.routing import create_router

router = create_router("users")
