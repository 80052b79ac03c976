import re
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import collapse_whitespace
from lintel.core.money import validate_precision
from lintel.documents.models import Media
from lintel.documents.services.media import attach_media
from lintel.ledger.choices import ExpenseCategory
from lintel.ledger.models import LedgerAccount
from lintel.ledger.services.postings import Posting, post_to_ledger
from lintel.maintenance import texts
from lintel.maintenance.choices import (
    DEFAULT_SLA_HOURS,
    WorkOrderAction,
    WorkOrderStatus,
    WorkOrderUrgency,
)
from lintel.maintenance.models import MAX_TITLE_LENGTH, VendorCost, WorkOrder
from lintel.maintenance.services.changes import OrderChange, begin_change, replace_vendor, save_change
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import RESIDENT_ROLES, Role
from lintel.properties.models import Property, Unit

# A full stop after a word of under four characters is taken as an abbreviation, such as "No." or "Apt.".
SENTENCE_END = re.compile(r"(?<=\w{4})\.\s|[!?]\s|[。！？\n]")


@transaction.atomic
def submit_work_order(
    actor: Membership,
    *,
    property: Property,
    category: str,
    description: str,
    unit: Unit | None = None,
    title: str = "",
    urgency: str = WorkOrderUrgency.NORMAL,
    access_notes: str = "",
    photos: Sequence[Media] = (),
    is_shared_with_resident: bool = True,
) -> WorkOrder:
    if property.archived_at:
        message = _("{name} is archived, so it takes no new requests.").format(name=property.name)
        raise InvalidInputError(None, "property_archived", message)
    order = WorkOrder(
        portfolio_id=property.portfolio_id,
        property=property,
        unit=unit,
        title=collapse_whitespace(title) or derive_title(description),
        category=category,
        urgency=urgency,
        description=description,
        access_notes=access_notes,
    )
    if actor.role in RESIDENT_ROLES:
        order.resident_member = actor
    elif unit and is_shared_with_resident:
        order.resident_member = unit.tenant_member or unit.owner_member
    order.set_sla_hours(DEFAULT_SLA_HOURS[urgency])
    order.photo_ids = _attach_photos(order, photos)
    save_change(OrderChange(actor, order, WorkOrderAction.SUBMIT), texts.SUBMITTED.bind_parameters())
    return order


def derive_title(description: str) -> str:
    """Return the first sentence of `description`, shortened to MAX_TITLE_LENGTH."""
    sentence = SENTENCE_END.split(description, maxsplit=1)[0].rstrip(". ") or description
    # Truncator does not count combining characters, but the column does.
    return Truncator(collapse_whitespace(sentence)).chars(MAX_TITLE_LENGTH)[:MAX_TITLE_LENGTH]


@transaction.atomic
def start_work(actor: Membership, order_id: UUID) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.START)
    if change.order.vendor_member_id is None:
        replace_vendor(change.order, None)
    save_change(change, texts.STARTED.bind_parameters())


@transaction.atomic
def complete_work(actor: Membership, order_id: UUID, *, note: str = "", photos: Sequence[Media] = ()) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.COMPLETE)
    order = change.order
    order.completed_at = timezone.now()
    order.completion_photo_ids += _attach_photos(order, photos)
    title = texts.COMPLETED_LATE if order.is_completed_late() else texts.COMPLETED
    save_change(change, title.bind_parameters(), note=note)


@transaction.atomic
def close_work_order(actor: Membership, order_id: UUID, *, cost: Decimal, note: str = "") -> None:
    """Close the order with `cost` as its total. Closing it again posts only the difference."""
    change = begin_change(actor, order_id, WorkOrderAction.CLOSE)
    order = change.order
    validate_precision(cost, order.property.currency, "cost")
    order.cost = cost
    title = texts.CLOSED
    if order.completed_at is None:
        order.completed_at = timezone.now()
        title = texts.CLOSED_LATE if order.is_completed_late() else texts.CLOSED
    vendor = order.vendor_member
    posting = Posting(
        source=order.get_reference(),
        property=order.property,
        unit_id=order.unit_id,
        date=order.property.get_today(),
        currency=order.property.currency,
        totals={(LedgerAccount.EXPENSE, ExpenseCategory.MAINTENANCE): cost},
        description=f"{order.title} · {vendor.display_name}" if vendor else order.title,
    )
    entries = post_to_ledger(actor.portfolio, [posting])
    if vendor:
        VendorCost.objects.bulk_create(
            VendorCost(ledger_entry=entry, vendor_member=vendor) for entry in entries
        )
    save_change(change, title.bind_parameters(), note=note, amount=cost, is_note_private=True)


@transaction.atomic
def reject_work_order(actor: Membership, order_id: UUID, *, reason: str) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.REJECT)
    replace_vendor(change.order, None)
    save_change(change, texts.REJECTED.bind_parameters(), note=reason)


@transaction.atomic
def cancel_work_order(actor: Membership, order_id: UUID, *, reason: str) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.CANCEL)
    replace_vendor(change.order, None)
    save_change(change, texts.CANCELLED.bind_parameters(), note=reason)


@transaction.atomic
def reopen_work_order(actor: Membership, order_id: UUID, *, reason: str) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.REOPEN)
    order, vendor = change.order, change.order.vendor_member
    order.completed_at = None
    if vendor and (vendor.removed_at or vendor.role != Role.VENDOR):
        replace_vendor(order, None)
        order.set_status(WorkOrderStatus.SUBMITTED)
    save_change(change, texts.REOPENED.bind_parameters(), note=reason)


@transaction.atomic
def change_sla(actor: Membership, order_id: UUID, *, urgency: str = "", sla_hours: int | None = None) -> None:
    """Change the urgency, the SLA or both. A new `urgency` without `sla_hours` takes its default SLA."""
    change = begin_change(actor, order_id, WorkOrderAction.CHANGE_SLA)
    order = change.order
    previous_hours = order.sla_hours
    is_urgency_changed = urgency not in ("", order.urgency)
    if is_urgency_changed:
        order.urgency = urgency
        sla_hours = sla_hours or DEFAULT_SLA_HOURS[urgency]
    if sla_hours and sla_hours != previous_hours:
        order.set_sla_hours(sla_hours)
        title = texts.SLA_CHANGED.bind_parameters(previous_hours=previous_hours, hours=sla_hours)
    elif is_urgency_changed:
        title = texts.URGENCY_CHANGED.bind_parameters()
    else:
        return
    save_change(change, title, is_shared=False, vendor_ids=order.vendor_ids)


def _attach_photos(order: WorkOrder, photos: Sequence[Media]) -> list[UUID]:
    attach_media(photos, order.get_audience(), "photos")
    return [photo.id for photo in photos]
