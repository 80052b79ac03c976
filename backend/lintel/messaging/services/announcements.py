from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.after_commit import enqueue_task
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.messaging import texts
from lintel.messaging.choices import AudienceType, RecipientStatus
from lintel.messaging.models import Announcement, Delivery
from lintel.messaging.selectors.audiences import find_audience_members
from lintel.messaging.services.delivery import deliver_next_batch
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit


def build_announcement(
    sender: Membership,
    *,
    audience: str,
    property: Property | None = None,
    units: Sequence[Unit] = (),
    **fields: Any,
) -> Announcement:
    """Build an unsaved announcement that is restricted to the properties that `sender` may access."""
    if audience == AudienceType.ARREARS and not sender.has_permission(Permission.VIEW_BILLING):
        raise AccessDeniedError
    if audience == AudienceType.PROPERTY and not property:
        raise InvalidInputError("property", "required", _("Choose a building."))
    if audience == AudienceType.UNITS and not units:
        raise InvalidInputError("units", "required", _("Choose at least one unit."))
    if audience == AudienceType.VENDORS and (property or units):
        raise InvalidInputError("audience", "invalid", _("Vendors cannot be chosen by building or unit."))

    announcement = Announcement(portfolio=sender.portfolio, sender=sender, audience=audience, **fields)
    if units:
        announcement.unit_ids = [unit.id for unit in units]
        announcement.property_ids = list({unit.property_id for unit in units})
        announcement.target_name = units[0].get_full_label() if len(units) == 1 else ""
    elif property:
        announcement.property_ids = [property.id]
        announcement.target_name = property.name
    elif sender.is_property_limited:
        announcement.property_ids = list(sender.permitted_property_ids)
    return announcement


@transaction.atomic
def send_announcement(sender: Membership, **fields: Any) -> Announcement:
    """Queue an announcement. `fields` are the arguments of `build_announcement`."""
    announcement = build_announcement(sender, **fields)
    member_ids = list(
        find_audience_members(announcement).order_by("search_text").values_list("id", flat=True)
    )
    if not member_ids:
        raise InvalidInputError("audience", "no_recipients", _("There is nobody to send this to."))
    queue_announcement(announcement, member_ids)
    text = texts.ANNOUNCEMENT_SENT.bind_parameters(subject=announcement.subject)
    record_activity(sender, text, announcement.get_reference(), announcement.get_team_audience())
    return announcement


def queue_announcement(announcement: Announcement, member_ids: Collection[UUID]) -> None:
    """Insert `announcement` with its recipients, for a worker to deliver after commit."""
    announcement.queued_member_ids = list(member_ids)
    announcement.recipient_count = len(member_ids)
    announcement.pending_count = len(member_ids) * len(announcement.channels)
    announcement.save()
    enqueue_task(deliver_announcement, str(announcement.id))


@transaction.atomic
def retry_announcement(actor: Membership, announcement_id: UUID) -> None:
    """Queue the failed and skipped deliveries again, to be built from present addresses and balances."""
    announcement = Announcement.objects.select_for_update().get(id=announcement_id)
    deliveries = Delivery.objects.filter(announcement=announcement)
    unsent_deliveries = deliveries.filter_by_status(RecipientStatus.FAILED, RecipientStatus.SKIPPED)
    member_ids_by_delivery = dict(unsent_deliveries.values_list("id", "member"))
    if not member_ids_by_delivery:
        return
    deliveries.filter(id__in=member_ids_by_delivery).delete()
    announcement.update_fields(
        queued_member_ids=list({*announcement.queued_member_ids, *member_ids_by_delivery.values()}),
        pending_count=len(member_ids_by_delivery),
        expires_at=None,
    )
    enqueue_task(deliver_announcement, str(announcement.id))
    text = texts.ANNOUNCEMENT_RETRIED.bind_parameters(subject=announcement.subject)
    record_activity(actor, text, announcement.get_reference(), announcement.get_team_audience())


@shared_task
def deliver_announcement(announcement_id: str) -> None:
    """Deliver one batch, then queue the next, so that a large audience does not block other jobs."""
    if deliver_next_batch(UUID(announcement_id)):
        enqueue_task(deliver_announcement, announcement_id)
