from collections.abc import Sequence
from typing import Any

from django.utils.translation import gettext as _

from lintel.core.money import ZERO
from lintel.core.tabular.serializers import describe_table, list_first_issues
from lintel.imports.planning import ImportPlan, UnitPlan
from lintel.portfolios.roles import Role

SAMPLE_UNIT_COUNT = 5


def count_records(plan: ImportPlan) -> dict[str, int]:
    """Return how many records of each kind `plan` creates."""
    return {
        "property_count": len(plan.new_properties),
        "unit_count": sum(item.is_new for item in plan.units),
        "tenant_count": sum(member.role == Role.TENANT for member in plan.new_members),
        "owner_count": sum(member.role == Role.UNIT_OWNER for member in plan.new_members),
        "lease_count": sum(item.has_lease() for item in plan.units),
    }


def describe_plan(plan: ImportPlan) -> dict[str, Any]:
    changed_units = plan.list_changed_units()
    notices = plan.table.list_notices()
    if unchanged_count := len(plan.units) - len(changed_units):
        notices.append(
            _("Units that are in Lintel already, and stay as they are: {count}").format(count=unchanged_count)
        )
    currencies = sorted({item.unit.property.currency for item in changed_units if item.has_money()})
    return {
        **describe_table(plan.table),
        "notices": notices,
        "unit_count": len(plan.units),
        "changed_unit_count": len(changed_units),
        "new_records": count_records(plan),
        "totals": [_calculate_totals(changed_units, currency) for currency in currencies],
        "first_billing_date": min(
            filter(None, (item.billing_start_date for item in changed_units)), default=None
        ),
        "warning_count": len(plan.reader.warnings),
        "row_warnings": list_first_issues(plan.reader.warnings),
        "sample_units": [_describe_unit(item) for item in changed_units[:SAMPLE_UNIT_COUNT]],
    }


def _calculate_totals(units: Sequence[UnitPlan], currency: str) -> dict[str, Any]:
    items = [item for item in units if item.unit.property.currency == currency]
    return {
        "currency": currency,
        "rent_total": sum(item.rent for item in items),
        "deposit_total": sum(item.deposit for item in items),
        "arrears_total": sum(max(item.balance, ZERO) for item in items),
        "credit_total": sum(max(-item.balance, ZERO) for item in items),
    }


def _describe_unit(item: UnitPlan) -> dict[str, Any]:
    contact = item.row.tenant or item.row.owner
    return {
        "property_name": item.unit.property.name,
        "unit_label": item.unit.label,
        "resident_name": contact and contact.name,
        "currency": item.unit.property.currency,
        "rent": item.rent or None,
    }
