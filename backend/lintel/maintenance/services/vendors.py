"""Choosing who does the work: by quotes or by direct assignment."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import ConflictError, InvalidInputError
from lintel.core.money import validate_precision
from lintel.maintenance import texts
from lintel.maintenance.choices import QuoteStatus, WorkOrderAction
from lintel.maintenance.models import Quote, WorkOrder
from lintel.maintenance.services.changes import begin_change, replace_vendor, save_change
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Role


@transaction.atomic
def request_quotes(actor: Membership, order_id: UUID, *, vendor_members: Sequence[Membership]) -> None:
    """Ask `vendor_members` to quote. A pending quote is kept, and a declined one is asked for again."""
    change = begin_change(actor, order_id, WorkOrderAction.REQUEST_QUOTES)
    for vendor in vendor_members:
        quote = _invite_vendor(change.order, vendor)
        if quote.status == QuoteStatus.DECLINED:
            quote.update_fields(status=QuoteStatus.REQUESTED, amount=None, note="")
    save_change(
        change,
        texts.QUOTES_REQUESTED.bind_parameters(),
        note=", ".join(vendor.display_name for vendor in vendor_members),
        is_note_private=True,
        vendor_ids=[vendor.id for vendor in vendor_members],
    )


@transaction.atomic
def submit_quote(
    actor: Membership,
    order_id: UUID,
    *,
    amount: Decimal,
    note: str = "",
    vendor_member: Membership | None = None,
) -> Quote:
    """Enter or revise a quote: a vendor's own, or that of `vendor_member` when the team enters it."""
    change = begin_change(actor, order_id, WorkOrderAction.SUBMIT_QUOTE)
    vendor = actor if actor.role == Role.VENDOR else vendor_member
    if vendor is None:
        raise InvalidInputError("vendor_member", "required", _("Choose a vendor."))
    validate_precision(amount, change.order.property.currency)
    quote = _invite_vendor(change.order, vendor)
    template = texts.QUOTE_RECEIVED if quote.amount is None else texts.QUOTE_REVISED
    quote.update_fields(status=QuoteStatus.PENDING, amount=amount, note=note)
    title = template.bind_parameters(vendor=vendor.display_name)
    save_change(change, title, note=note, amount=amount, is_shared=False, vendor_ids=[vendor.id])
    return quote


@transaction.atomic
def approve_quote(actor: Membership, quote: Quote, *, expected_amount: Decimal | None = None) -> None:
    """Approve `quote` and decline the others, unless it has been revised from `expected_amount`."""
    change = begin_change(actor, quote.work_order_id, WorkOrderAction.APPROVE_QUOTE)
    # The quote was read before the order's lock was held.
    quote.refresh_from_db()
    if quote.status != QuoteStatus.PENDING or expected_amount not in (None, quote.amount):
        raise _build_quote_changed_error()
    vendor = quote.vendor_member
    if vendor.removed_at:
        message = _("{name} is no longer in this portfolio.").format(name=vendor.display_name)
        raise ConflictError(message, "vendor_removed")
    replace_vendor(change.order, vendor)
    quote.update_fields(status=QuoteStatus.APPROVED)
    title = texts.QUOTE_APPROVED.bind_parameters(vendor=vendor.display_name)
    save_change(change, title, amount=quote.amount, vendor_ids=[vendor.id])


@transaction.atomic
def decline_quote(actor: Membership, quote: Quote, *, reason: str = "") -> None:
    """Decline `quote`, as an approver or as its vendor. The vendor can still send a revised one."""
    change = begin_change(actor, quote.work_order_id, WorkOrderAction.DECLINE_QUOTE)
    quote.refresh_from_db()
    if quote.status == QuoteStatus.DECLINED:
        raise _build_quote_changed_error()
    quote.update_fields(status=QuoteStatus.DECLINED)
    vendor = quote.vendor_member
    template = texts.VENDOR_WITHDREW if actor == vendor else texts.QUOTE_DECLINED
    title = template.bind_parameters(vendor=vendor.display_name)
    save_change(change, title, note=reason, amount=quote.amount, is_shared=False, vendor_ids=[vendor.id])


@transaction.atomic
def assign_vendor(actor: Membership, order_id: UUID, *, vendor_member: Membership) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.ASSIGN)
    # Otherwise a member without the approve_quotes permission could accept a price.
    if change.order.quotes.filter(vendor_member=vendor_member, status=QuoteStatus.PENDING).exists():
        message = _("{name} has sent a quote. It needs to be approved or declined first.")
        raise InvalidInputError(
            "vendor_member", "quote_pending", message.format(name=vendor_member.display_name)
        )
    replace_vendor(change.order, vendor_member)
    save_change(change, texts.ASSIGNED.bind_parameters(vendor=vendor_member.display_name))


@transaction.atomic
def unassign_vendor(actor: Membership, order_id: UUID, *, reason: str) -> None:
    change = begin_change(actor, order_id, WorkOrderAction.UNASSIGN)
    replace_vendor(change.order, None)
    save_change(change, texts.UNASSIGNED.bind_parameters(), note=reason, is_note_private=True)


def _invite_vendor(order: WorkOrder, vendor: Membership) -> Quote:
    if vendor.id not in order.vendor_ids:
        order.vendor_ids.append(vendor.id)
    defaults = {"portfolio_id": order.portfolio_id, "status": QuoteStatus.REQUESTED}
    return order.quotes.get_or_create(vendor_member=vendor, defaults=defaults)[0]


def _build_quote_changed_error() -> ConflictError:
    return ConflictError(_("This quote has changed. Check it again."), "quote_changed")
