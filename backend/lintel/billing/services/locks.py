"""Row locks. Take them in this order: units, accounts, then the number sequence."""

from collections.abc import Iterable
from uuid import UUID

from lintel.billing.models import BillingAccount
from lintel.billing.models.account_rows import PARTIES, AccountRow
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit

LockedAccounts = dict[UUID, BillingAccount]
LockedUnits = dict[UUID, Unit]

# Above this, two more queries cost less than building a portfolio and a property for each account.
MAX_JOINED_ACCOUNT_COUNT = 50


def lock_units(unit_ids: Iterable[UUID]) -> LockedUnits:
    """Lock and reload units, which serialises opening their accounts and replacing their payers."""
    units = Unit.objects.filter(id__in=set(unit_ids)).select_for_update(of=["self"], no_key=True)
    # Prefetched, not joined: a join returns a stale member when the unit changes during the lock wait.
    units = units.select_related("portfolio", "property").prefetch_related("tenant_member", "owner_member")
    return {unit.id: unit for unit in units.order_by("id")}


def lock_accounts(account_ids: Iterable[UUID]) -> LockedAccounts:
    """Lock and reload accounts. Without the lock, concurrent payments would settle the same invoice."""
    account_ids = set(account_ids)
    accounts = BillingAccount.objects.filter(id__in_ids=account_ids)
    if len(account_ids) > MAX_JOINED_ACCOUNT_COUNT:
        accounts = accounts.select_related("unit", "payer_member").prefetch_related("portfolio", "property")
    else:
        accounts = accounts.select_parties()
    # The order prevents deadlocks. Compiling it for this many columns is a quarter of the call's cost.
    if len(account_ids) > 1:
        accounts = accounts.order_by("id")
    return {account.id: account for account in accounts.select_for_update(of=["self"], no_key=True)}


def lock_account(account_id: UUID) -> BillingAccount:
    return lock_accounts([account_id])[account_id]


def lock_account_rows(account_ids: Iterable[UUID]) -> dict[UUID, AccountRow]:
    accounts = BillingAccount.objects.filter(id__in_ids=account_ids).order_by("id").annotate(parties=PARTIES)
    rows = accounts.select_for_update(of=["self"], no_key=True).values_list(*AccountRow._fields)
    return {account.id: account for account in map(AccountRow._make, rows)}


def lock_readable_account(actor: Membership, account_id: UUID) -> BillingAccount:
    """Lock an account that a request names, or raise AccessDeniedError."""
    accounts = BillingAccount.objects.select_related("property", "unit", "payer_member")
    account = accounts.select_for_update(of=["self"], no_key=True).get_readable(actor, account_id)
    account.portfolio = actor.portfolio
    return account


def lock_units_and_accounts(unit_ids: Iterable[UUID]) -> LockedUnits:
    """Lock and reload units, and lock all their accounts, for a write that bills several of them."""
    units = lock_units(unit_ids)
    lock_accounts(BillingAccount.objects.filter(unit_id__in=units).values_list("id", flat=True))
    return units
