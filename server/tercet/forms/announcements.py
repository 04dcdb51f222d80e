from tercet.core.transaction import Transaction
from tercet.forms.context import FormContext
from tercet.notifications.service import notify_user
from tercet.users.models import Role


def announce_change(
    transaction: Transaction,
    context: FormContext,
    event_name: str,
    notification_type: str | None = None,
) -> None:
    """Send an event to the form's readers, and a notification to all but the actor."""
    form, actor = context.form, context.principal
    other_reader_ids = [
        user_id
        for user_id in context.participant_ids
        if form.shared_at
        and user_id != actor.id
        and context.users[user_id].can_use_forms
    ]
    payload = {"formId": form.id, "assessmentId": form.assessment_id}
    if notification_type is None:
        # The actor is excluded, or each autosave would make their app refetch.
        transaction.emit_event(event_name, other_reader_ids, payload)
        return
    transaction.emit_event(event_name, [actor.id, *other_reader_ids], payload)
    params = {
        "name": f"Dr {actor.name}" if actor.role == Role.DOCTOR else actor.name,
        "templateCode": form.template_code.value,
        "reference": context.assessment.reference,
    }
    for user_id in other_reader_ids:
        notify_user(
            transaction, user_id, notification_type, f"/forms/{form.id}", params
        )
