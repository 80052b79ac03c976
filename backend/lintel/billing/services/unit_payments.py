"""One payment as staff enter it: for a unit, whose account may be left implicit."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.account_state import load_account_states
from lintel.billing.choices import InvoiceKind
from lintel.billing.models import BillingAccount, Invoice, Payment
from lintel.billing.models.payments import AllocationLine
from lintel.billing.services import emails
from lintel.billing.services.accounts import AccountRequest, open_accounts, resolve_accounts
from lintel.billing.services.locks import lock_readable_account
from lintel.billing.services.payments import (
    PaymentDraft,
    allocate_new_payments,
    build_payment,
    record_locked_payments,
)
from lintel.core.errors import InvalidInputError
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit


@dataclass(frozen=True)
class PaymentPreview:
    currency: str
    # With each invoice as the payment would leave it.
    allocations: list[AllocationLine]
    # The account's figures after the payment.
    balance_due: Decimal
    credit_amount: Decimal
    # Whether the account already has a payment with the same date and amount.
    is_duplicate: bool


@transaction.atomic(savepoint=False)
def record_unit_payment(
    actor: Membership,
    *,
    unit_id: UUID,
    account_id: UUID | None = None,
    email_receipt: bool = False,
    **draft_fields: Any,
) -> Payment:
    account_id = account_id or _find_account_id(actor, unit_id, draft_fields.get("invoice"))
    account_id = account_id or open_accounts([_build_account_request(actor, unit_id)])[0].id
    account = lock_readable_account(actor, account_id)
    _require_unit(account, unit_id)
    draft = PaymentDraft(account=account, **draft_fields)
    [payment] = record_locked_payments(actor, [draft], {account.id: account})
    payer = payment.billing_account.payer_member
    if email_receipt and payer and emails.can_email_payer(payer.email):
        emails.email_receipt(actor, payment)
    return payment


def preview_unit_payment(
    actor: Membership, *, unit_id: UUID, account_id: UUID | None = None, **draft_fields: Any
) -> PaymentPreview:
    """Return what `record_unit_payment` would do. Nothing is saved."""
    account_id = account_id or _find_account_id(actor, unit_id, draft_fields.get("invoice"))
    if account_id:
        account = BillingAccount.objects.select_parties().get_readable(actor, account_id)
        _require_unit(account, unit_id)
    else:
        [account] = resolve_accounts([_build_account_request(actor, unit_id)])
    payment = build_payment(None, PaymentDraft(account=account, **draft_fields), account)
    state = load_account_states([account])[account.id]
    is_duplicate = (payment.date, payment.amount) in {
        (other.date, other.amount) for other in state.payments.values()
    }
    allocate_new_payments(state, [payment])
    return PaymentPreview(
        account.currency, payment.allocation_list, account.balance_due, account.credit_amount, is_duplicate
    )


def _require_unit(account: BillingAccount, unit_id: UUID) -> None:
    if account.unit_id != unit_id:
        raise InvalidInputError("billing_account", "other_unit", _("This account belongs to another unit."))


def _find_account_id(actor: Membership, unit_id: UUID, invoice: Invoice | None) -> UUID | None:
    """Return the account that the payment implies, or None if `actor` may read none on the unit."""
    if invoice:
        if invoice.unit_id != unit_id:
            raise InvalidInputError("invoice", "other_unit", _("This invoice belongs to another unit."))
        return invoice.billing_account_id
    accounts = list(
        BillingAccount.objects.filter_by_membership(actor).filter(unit_id=unit_id).only("is_sale")
    )
    if len(accounts) > 1:
        accounts = [item for item in accounts if not _is_settled_sale(item)] or accounts
    if len(accounts) > 1:
        raise InvalidInputError(
            "billing_account", "required", _("This unit has several payers. Choose who paid.")
        )
    return accounts[0].id if accounts else None


def _build_account_request(actor: Membership, unit_id: UUID) -> AccountRequest:
    return AccountRequest(Unit.objects.get_readable(actor, unit_id), InvoiceKind.OTHER)


def _is_settled_sale(account: BillingAccount) -> bool:
    """Return True for the account of a cancelled or fully paid sale, which expects no payment."""
    return account.is_sale and not account.invoices.filter(outstanding_amount__gt=0).exists()
