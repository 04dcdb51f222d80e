from tercet.audit.models import AuditEntry
from tests.factories.rows import save_row
from tests.fakes import START_TIME


async def create_audit_entry(session, actor, action="user.signedIn", **fields):
    defaults = {
        "actor_id": actor.id,
        "action": action,
        "entity": action.partition(".")[0],
        "entity_id": actor.id,
        "org_id": actor.verifying_org_id,
        "details": {},
        "at": START_TIME,
    }
    return await save_row(session, AuditEntry(**defaults | fields))
