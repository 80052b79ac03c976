"""Creates billing records through the real services. Amounts and dates may be given as strings."""

from datetime import date
from decimal import Decimal

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.services.accounts import AccountRequest, open_accounts
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.billing.services.jobs import run_billing
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.portfolios.models import Portfolio

FIVE_PERCENT_FEE = LateFeeRule(grace_days=5, type="percent", value=Decimal(5))
FLAT_FEE = LateFeeRule(grace_days=5, type="flat", value=Decimal(50))


def parse_date(value, unit):
    """Return `value` as a date, or today at `unit` when it is None."""
    return date.fromisoformat(str(value)) if value else unit.property.get_today()


def create_account(unit, kind="rent", **fields):
    """Return the account that pays `kind` on `unit`, opening it if necessary."""
    return open_accounts([AccountRequest(unit, kind, **fields)])[0]


def create_schedule(unit, amount="1000", start_date=None, kind="rent", **fields):
    """Create a schedule that by default bills monthly on day 1, from today."""
    draft = ScheduleDraft(
        unit=unit, kind=kind, amount=Decimal(amount), start_date=parse_date(start_date, unit), **fields
    )
    return create_schedules(None, [draft])[0]


def create_invoice(unit, amount="1000", due_date=None, kind="rent", account=None, **fields):
    """Create an invoice outside any schedule, by default due today."""
    draft = InvoiceDraft(
        account or create_account(unit, kind), kind, Decimal(amount), parse_date(due_date, unit), **fields
    )
    return create_invoices(None, [draft])[0]


def create_payment(unit, amount="1000", date=None, account=None, method="bank", **fields):
    """Record a payment, by default today and on the account that pays the unit's rent."""
    draft = PaymentDraft(
        account=account or create_account(unit),
        amount=Decimal(amount),
        date=parse_date(date, unit),
        method=method,
        **fields,
    )
    return record_payments(None, [draft])[0]


def advance_to_date(clock, day):
    """Move `clock` to noon UTC on `day`, and run the billing job for every portfolio."""
    clock.move_to(f"{day}T12:00Z")
    for portfolio_id in Portfolio.objects.values_list("id", flat=True):
        run_billing(portfolio_id)
