"""Creates leases through the real services. Amounts and dates may be given as strings."""

from decimal import Decimal

from lintel.billing.tests import factories as billing
from lintel.leases.models import Lease
from lintel.leases.services.activation import create_active_leases
from lintel.leases.services.drafts import AMOUNT_FIELDS, build_lease
from lintel.leases.services.review import run_lease_review
from lintel.portfolios.models import Portfolio


def build_test_lease(unit, tenant=None, start_date=None, rent="1000", **fields):
    """Build a lease that by default starts today, for the unit's tenant."""
    fields |= {"rent": rent, "start_date": start_date}
    for name, value in fields.items():
        if name in AMOUNT_FIELDS:
            fields[name] = Decimal(value)
        elif name.endswith("_date"):
            fields[name] = billing.parse_date(value, unit)
    return build_lease(unit=unit, tenant_member=tenant or unit.tenant_member, **fields)


def create_draft_lease(unit, tenant=None, start_date=None, **fields):
    lease = build_test_lease(unit, tenant, start_date, **fields)
    lease.save()
    return lease


def create_active_lease(unit, tenant=None, start_date=None, **fields):
    lease = build_test_lease(unit, tenant, start_date, **fields)
    create_active_leases(None, [lease])
    unit.refresh_from_db()
    return Lease.objects.get(id=lease.id)


def advance_to_date(clock, day):
    """Move `clock` to `day`, and run the billing and lease jobs for every portfolio."""
    billing.advance_to_date(clock, day)
    for portfolio_id in Portfolio.objects.values_list("id", flat=True):
        run_lease_review(portfolio_id)
