"""The steps that every write to an order shares. Each caller holds a transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from lintel.core.stored_text import StoredText
from lintel.documents.models import Media
from lintel.documents.services.media import set_media_audience
from lintel.maintenance import texts
from lintel.maintenance.choices import QuoteStatus, WorkOrderAction
from lintel.maintenance.models import WorkOrder, WorkOrderEvent
from lintel.maintenance.services.alerts import sync_work_order_alerts
from lintel.maintenance.services.locks import lock_work_orders
from lintel.maintenance.services.notifications import notify_of_event, notify_released_vendors
from lintel.maintenance.transitions import get_target_status
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission


@dataclass(frozen=True)
class OrderChange:
    """One action in progress on a locked or new `order`."""

    actor: Membership
    order: WorkOrder
    action: WorkOrderAction
    previous_vendor_ids: frozenset[UUID] = frozenset()


def begin_change(actor: Membership, order_id: UUID, action: WorkOrderAction) -> OrderChange:
    """Lock the order, check `action` against the transition table and set the new status, unsaved."""
    [order] = lock_work_orders(WorkOrder.objects.filter(id=order_id))
    order.set_status(get_target_status(order, actor, action))
    return OrderChange(actor, order, action, frozenset(order.vendor_ids))


def replace_vendor(order: WorkOrder, vendor: Membership | None) -> None:
    """Make `vendor` the only vendor on `order`, and decline every quote."""
    order.vendor_member = vendor
    order.vendor_ids = [vendor.id] if vendor else []
    order.quotes.update(status=QuoteStatus.DECLINED)


def save_change(
    change: OrderChange,
    title: StoredText,
    *,
    note: str = "",
    amount: Decimal | None = None,
    is_shared: bool = True,
    vendor_ids: Sequence[UUID] = (),
    is_note_private: bool = False,
) -> None:
    """Save the order, append its event, and update its photos' audience, alerts and notifications.

    The keyword arguments are the WorkOrderEvent fields of the same names.
    """
    actor, order = change.actor, change.order
    order.search_text = order.build_search_text()
    order.save()
    event = WorkOrderEvent.objects.create(
        work_order=order,
        action=change.action,
        actor=actor,
        title=title,
        note=note,
        amount=amount,
        is_shared=is_shared,
        vendor_ids=list(vendor_ids),
        is_note_private=is_note_private,
    )
    if change.previous_vendor_ids != set(order.vendor_ids):
        photos = Media.objects.filter(id__in=[*order.photo_ids, *order.completion_photo_ids])
        set_media_audience(photos, order.get_audience())
    released_vendor_ids = change.previous_vendor_ids - set(order.vendor_ids)
    sync_work_order_alerts([order])
    notify_of_event(order, event)
    notify_released_vendors(order, released_vendor_ids - {actor.id})
    member_ids = [*order.get_audience().member_ids, *released_vendor_ids]
    record_activity(
        actor,
        texts.ACTIVITY.bind_parameters(title=order.title, location=order.get_location_name(), event=title),
        order.get_reference(),
        order.property.get_audience(Permission.VIEW_MAINTENANCE, *member_ids),
    )
