from tercet.core.errors import InvalidInputError
from tercet.core.transaction import Transaction
from tercet.postcodes.models import Postcode


def create_unknown_postcode_error(field: str) -> InvalidInputError:
    return InvalidInputError(
        "unknown_postcode", f"{field} is not in the postcode table", field=field
    )


def get_district(postcode: str) -> str:
    """Return the outward code of a normalised `postcode`."""
    return postcode.partition(" ")[0]


async def resolve_postcode(
    transaction: Transaction, postcode: str, field: str = "postcode"
) -> Postcode:
    """Return the row of a normalised `postcode`, or raise an error on `field`."""
    row = await transaction.session.get(Postcode, postcode)
    if row is None:
        raise create_unknown_postcode_error(field)
    return row
