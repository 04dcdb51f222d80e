"""The metadata of every table."""

import tercet.assessments.models
import tercet.audit.models
import tercet.auth.models
import tercet.availability.models
import tercet.bookings.models
import tercet.claims.models
import tercet.core.models
import tercet.forms.models
import tercet.messages.models
import tercet.notifications.models
import tercet.organisations.models
import tercet.postcodes.models
import tercet.users.models  # noqa: F401
from tercet.core.database import Base

metadata = Base.metadata
