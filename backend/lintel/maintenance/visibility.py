"""What each member sees of an order that they may open."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db.models import F, Value

from lintel.core.stored_text import StoredText
from lintel.maintenance.choices import CommentAudience
from lintel.maintenance.models import Quote, WorkOrder, WorkOrderEvent
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import TEAM_ROLES, Role

TEAM_FIELDS = frozenset({"cost"})
# Fields that identify the home and its resident. A vendor sees them only once assigned.
LOCATION_FIELDS = frozenset(
    {"unit", "unit_label", "address_text", "access_notes", "resident_name", "resident_phone"}
)
RESIDENT_HIDDEN_FIELDS = TEAM_FIELDS | {"vendor_phone"}


@dataclass(frozen=True)
class TimelineEntry:
    id: UUID
    action: str
    title: StoredText
    note: str
    amount: Decimal | None
    currency: str
    audience: CommentAudience
    actor_name: str
    created_at: datetime


def get_hidden_fields(order: WorkOrder, member: Membership) -> frozenset[str]:
    """Return the response fields of `order` that are null for `member`."""
    if member.role in TEAM_ROLES:
        return frozenset()
    if member.role != Role.VENDOR:
        return RESIDENT_HIDDEN_FIELDS
    return TEAM_FIELDS if member.id == order.vendor_member_id else TEAM_FIELDS | LOCATION_FIELDS


def get_event_reader_ids(order: WorkOrder, event: WorkOrderEvent) -> set[UUID]:
    """Return the ids of the members outside the team who see `event`."""
    shared_ids = [order.resident_member_id, order.vendor_member_id] if event.is_shared else []
    return {*event.vendor_ids, *filter(None, shared_ids)}


def list_timeline_entries(order: WorkOrder, member: Membership) -> list[TimelineEntry]:
    """Return the events of `order` as `member` sees them, oldest first."""
    is_team = member.role in TEAM_ROLES
    events = order.events.annotate(actor_name=F("actor__display_name")).order_by("created_at", "id")
    return [
        TimelineEntry(
            id=event.id,
            action=event.action,
            title=event.title,
            note=event.note if is_team or not event.is_note_private else "",
            amount=event.amount if is_team or member.id in event.vendor_ids else None,
            currency=order.property.currency,
            audience=_get_event_audience(event),
            actor_name=event.actor_name,
            created_at=event.created_at,
        )
        for event in events
        if is_team or member.id in get_event_reader_ids(order, event)
    ]


def list_visible_quotes(order: WorkOrder, member: Membership) -> list[Quote]:
    """Return the quotes of `order` that `member` sees, cheapest first and unanswered ones last."""
    quotes = Quote.objects.filter_by_membership(member).filter(work_order=order)
    return list(
        quotes.annotate(
            vendor_name=F("vendor_member__display_name"), currency=Value(order.property.currency)
        ).order_by("amount", "id")
    )


def _get_event_audience(event: WorkOrderEvent) -> CommentAudience:
    if event.is_shared:
        return CommentAudience.SHARED
    return CommentAudience.VENDORS if event.vendor_ids else CommentAudience.TEAM
