"""Keeps orders consistent with the properties, units and members that they refer to."""

from django.db.models import Q, prefetch_related_objects
from django.utils.translation import gettext as _

from lintel.core.bulk import update_instances
from lintel.core.errors import InvalidInputError
from lintel.maintenance import texts
from lintel.maintenance.choices import QuoteStatus, WorkOrderAction, WorkOrderStatus
from lintel.maintenance.models import Quote, WorkOrder, WorkOrderQuerySet
from lintel.maintenance.services.alerts import sync_work_order_alerts
from lintel.maintenance.services.changes import OrderChange, save_change
from lintel.maintenance.services.locks import lock_work_orders
from lintel.portfolios.models import Membership
from lintel.properties.models import Property


def reindex_work_orders(orders: WorkOrderQuerySet) -> None:
    """Rebuild the search column and the alerts of `orders` after a name or label in them has changed."""
    locked_orders = lock_work_orders(orders)
    prefetch_related_objects(locked_orders, "resident_member", "vendor_member")
    for order in locked_orders:
        order.search_text = order.build_search_text()
    update_instances(locked_orders, ["search_text"])
    sync_work_order_alerts(locked_orders)


def reindex_member_work_orders(member: Membership) -> None:
    reindex_work_orders(WorkOrder.objects.filter(Q(resident_member=member) | Q(vendor_member=member)))


def release_vendor(actor: Membership, vendor: Membership) -> None:
    """Take a former `vendor` off every open order. `actor` needs no maintenance permission for this."""
    orders = WorkOrder.objects.filter_open().filter_for_vendor(vendor)
    for order in lock_work_orders(orders):
        previous_vendor_ids = frozenset(order.vendor_ids)
        order.vendor_ids.remove(vendor.id)
        order.quotes.filter(vendor_member=vendor).update(status=QuoteStatus.DECLINED)
        if order.vendor_ids:
            change = OrderChange(actor, order, WorkOrderAction.DECLINE_QUOTE, previous_vendor_ids)
            title = texts.QUOTE_DECLINED.bind_parameters(vendor=vendor.display_name)
        else:
            order.vendor_member = None
            order.set_status(WorkOrderStatus.SUBMITTED)
            change = OrderChange(actor, order, WorkOrderAction.UNASSIGN, previous_vendor_ids)
            title = texts.UNASSIGNED.bind_parameters()
        note = (
            _("{name} is no longer in this portfolio.").format(name=vendor.display_name)
            if vendor.removed_at
            else ""
        )
        save_change(change, title, note=note, is_note_private=True, is_shared=not order.vendor_ids)


def require_no_quotes(property: Property) -> None:
    """Refuse a change of currency that would change what the quotes of `property` are worth."""
    if Quote.objects.filter(work_order__property=property, amount__isnull=False).exists():
        message = _("The currency cannot change once the property has repair quotes.")
        raise InvalidInputError("currency", "currency_locked", message)
