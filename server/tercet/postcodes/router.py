from tercet.auth.dependencies import Amhp, VerifiedUser
from tercet.core.pagination import Page
from tercet.core.routing import RequestTransaction, create_router
from tercet.postcodes import lookup
from tercet.postcodes.schemas import (
    MapBounds,
    PostcodeLookupResult,
    PostcodeOrPoint,
    SettlementLabel,
)

router = create_router("postcodes")


@router.post("/postcodes/lookup")
async def look_up_postcode(
    transaction: RequestTransaction, principal: VerifiedUser, location: PostcodeOrPoint
) -> PostcodeLookupResult:
    """Find a postcode, or the one nearest to a point.

    Errors: `unknown_postcode`, `no_postcode_nearby`.
    """
    return await lookup.find_postcode(transaction, location)


@router.post("/settlements/search")
async def search_settlements(
    transaction: RequestTransaction, principal: Amhp, bounds: MapBounds
) -> Page[SettlementLabel]:
    """List the most populous settlements inside the bounds, to label a map."""
    return await lookup.list_largest_settlements(transaction, bounds)
