from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceKind, PayerRole
from lintel.billing.models import BillingAccount, PayerChange
from lintel.billing.services.locks import lock_accounts, lock_units
from lintel.billing.services.numbers import generate_payment_references
from lintel.billing.services.settlement import refresh_accounts
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.search import normalize_text
from lintel.portfolios.models import Membership, PortfolioType
from lintel.properties.models import Unit


@dataclass(frozen=True)
class AccountRequest:
    """Identifies the account that pays a charge of `kind` on `unit`."""

    unit: Unit
    kind: str = InvoiceKind.RENT
    # Defaults to the role that usually pays `kind`.
    payer_role: str = ""
    # Defaults to the member who holds the role on `start_date`, or else today.
    payer_member: Membership | None = None
    start_date: date | None = None
    # Defaults to the account's currency, or for a new account to the property's.
    currency: str = ""


def get_role_holder(unit: Unit, payer_role: str) -> Membership | None:
    return unit.tenant_member if payer_role == PayerRole.TENANT else unit.owner_member


def get_default_payer_role(unit: Unit, kind: str) -> PayerRole:
    if kind in (InvoiceKind.SERVICE, InvoiceKind.SINKING, InvoiceKind.STAGE):
        return PayerRole.OWNER
    if kind in (InvoiceKind.RENT, InvoiceKind.DEPOSIT) or unit.tenant_member_id:
        return PayerRole.TENANT
    if unit.portfolio.type == PortfolioType.ASSOCIATION:
        return PayerRole.OWNER
    return PayerRole.OWNER if unit.owner_member_id and kind != InvoiceKind.UTILITY else PayerRole.TENANT


@transaction.atomic
def resolve_accounts(requests: Sequence[AccountRequest]) -> list[BillingAccount]:
    """Return the account for each of `requests`. One that does not exist yet is returned unsaved."""
    units = lock_units(request.unit.id for request in requests)
    changes = {
        (change.unit_id, change.payer_role): change
        for change in PayerChange.objects.filter(unit_id__in=units).select_related("member")
    }
    stored_accounts = BillingAccount.objects.filter(unit_id__in=units, is_sale=False)
    known_accounts: dict[tuple[UUID, UUID | str], BillingAccount] = {
        (account.unit_id, account.payer_member_id or account.payer_role): account
        for account in stored_accounts.order_by("id")
    }
    accounts = []
    for request in requests:
        unit = units[request.unit.id]
        role = request.payer_role or get_default_payer_role(unit, request.kind)
        payer = get_role_holder(unit, role)
        change = changes.get((unit.id, role))
        if payer and change and request.start_date and request.start_date >= change.effective_date:
            payer = change.member
        payer = request.payer_member or payer
        key = (unit.id, payer.id if payer else role)
        if key not in known_accounts:
            known_accounts[key] = BillingAccount(
                payer_role=role, currency=request.currency or unit.property.currency
            )
        account = known_accounts[key]
        _set_parties(account, unit, payer)
        require_account_currency(account, request.currency)
        accounts.append(account)
    return accounts


@transaction.atomic
def open_accounts(requests: Sequence[AccountRequest]) -> list[BillingAccount]:
    """Return the account for each of `requests`, creating those that do not exist."""
    accounts = resolve_accounts(requests)
    _insert_accounts([account for account in dict.fromkeys(accounts) if account._state.adding])
    return accounts


def open_sale_account(unit: Unit, buyer: Membership, currency: str = "") -> BillingAccount:
    """Create the account of one sale. Every call creates another, so a resale starts clean."""
    account = BillingAccount(
        payer_role=PayerRole.OWNER, is_sale=True, currency=currency or unit.property.currency
    )
    _set_parties(account, unit, buyer)
    _insert_accounts([account])
    return account


@transaction.atomic
def reindex_accounts(accounts: QuerySet[BillingAccount]) -> None:
    """Rebuild the search column and the alerts of `accounts` after a name or label in them has changed."""
    locked_accounts = list(lock_accounts(accounts.values_list("id", flat=True)).values())
    for account in locked_accounts:
        _index_account(account)
    update_instances(locked_accounts, ["search_text"])
    refresh_accounts(locked_accounts)


def require_account_currency(account: BillingAccount, currency: str) -> None:
    if currency and currency != account.currency:
        message = _("The account of {unit} is kept in {currency}.")
        raise InvalidInputError(
            "currency",
            "currency_mismatch",
            message.format(unit=account.get_unit_name(), currency=account.currency),
        )


def _set_parties(account: BillingAccount, unit: Unit, payer: Membership | None) -> None:
    account.portfolio = unit.portfolio
    account.property = unit.property
    account.unit = unit
    account.payer_member = payer


def _insert_accounts(accounts: Sequence[BillingAccount]) -> None:
    for account, reference in zip(accounts, generate_payment_references(len(accounts)), strict=True):
        account.payment_reference = reference
        _index_account(account)
    insert_instances(accounts)


def _index_account(account: BillingAccount) -> None:
    # The random reference is left out, since a search for a label such as 2C would match within it.
    account.search_text = normalize_text(account.get_payer_name(), account.get_unit_name()).strip()
