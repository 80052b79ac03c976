"""Portfolios, and billing work for their workers."""

from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.utils import timezone

from config.celery import app
from lintel.billing.models import BillingAccount
from lintel.billing.services.accounts import AccountRequest, open_accounts
from lintel.billing.services.jobs import find_due_schedules
from lintel.billing.services.schedules import ScheduleDraft, build_schedule
from lintel.billing.tasks import generate_due_invoices
from lintel.core.bulk import insert_instances
from lintel.portfolios.models import Membership
from lintel.portfolios.services import create_portfolio
from lintel.properties.services.properties import create_property
from lintel.properties.services.units import create_units
from lintel.properties.unit_labels import UnitLabel
from lintel.users.models import User
from lintel_dev.production.stack import ProductionStack, ServerProcess, wait_until


@transaction.atomic
def create_portfolios(portfolio_count: int, unit_count: int) -> tuple[User, list[Membership]]:
    """Create one user's portfolios, each with `unit_count` units that have a billing account."""
    user = User.objects.create(email="owner@example.com", display_name="Owner")
    owners = []
    for index in range(portfolio_count):
        owner = create_portfolio(user, name=f"Portfolio {index}", type="rental", base_currency="EUR")
        property = create_property(owner, name="Mill Court", kind="residential")
        units = create_units(owner, property, [UnitLabel(str(number), 0) for number in range(unit_count)])
        open_accounts([AccountRequest(unit, "rent") for unit in units])
        owners.append(owner)
    return user, owners


def add_worker(stack: ProductionStack, name: str) -> ServerProcess:
    worker = stack.start_service("worker", "--concurrency=1", f"--hostname={name}")
    wait_until(lambda: app.control.ping([name]), f"{name} is ready")
    return worker


def add_unbilled_schedules(past_month_count: int) -> None:
    """Give every account a monthly charge that only the billing job will invoice."""
    start_date = timezone.now().date() + relativedelta(day=1, months=-past_month_count)
    insert_instances(
        [
            build_schedule(
                ScheduleDraft(unit=account.unit, kind="utility", amount=Decimal(100), start_date=start_date),
                account,
            )
            for account in BillingAccount.objects.select_parties()
        ]
    )


def complete_billing() -> None:
    """Queue the hourly scan, as beat does, and wait for the workers to finish it."""
    generate_due_invoices.delay()
    due_schedules = find_due_schedules()
    wait_until(lambda: not due_schedules.exists(), "the workers have billed every schedule", 300)
