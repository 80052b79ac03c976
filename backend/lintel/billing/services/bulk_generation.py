"""Generates invoices inside the database for many schedules that share their dates.

`build_next_invoices` builds the invoices of one schedule in each group, and SQL copies them for all of it.
"""

import json
from collections.abc import Mapping, Sequence
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import connection
from django.db.models import Count, QuerySet, TextField
from django.db.models.functions import Cast
from uuid_utils import uuid7

from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.models.account_rows import AccountRow
from lintel.billing.models.schedules import HAS_REGULAR_NEXT_PERIOD, LateFeeModel
from lintel.billing.services.generation import build_next_invoices, list_due_periods
from lintel.billing.services.invoices import needs_settlement
from lintel.billing.services.locks import lock_account, lock_accounts
from lintel.billing.services.numbers import reserve_numbers
from lintel.billing.services.settlement import settle_accounts
from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.lookups import format_id_array

# Below this, building each invoice in Python is as fast.
MIN_GROUP_SIZE = 10
GROUP_COLUMNS = (
    "frequency",
    "next_due_date",
    "end_date",
    "prorates_last_period",
    "grace_days",
    "currency",
    "property__time_zone",
)
SCHEDULE_COLUMNS = (
    "portfolio_id",
    "property_id",
    "unit_id",
    "billing_account_id",
    "kind",
    "description",
    "tax_percent",
    *(field.name for field in LateFeeModel._meta.fields),
)
TAX_SQL = "round(schedule.amount * schedule.tax_percent * 0.01, %(decimal_places)s)"
# The SQL for each invoice column that differs within a group.
COLUMN_EXPRESSIONS = {
    **{column: f"schedule.{column}" for column in SCHEDULE_COLUMNS},
    "id": "source.invoice_id",
    "number": "%(first_number)s + source.position - 1",
    "schedule_id": "schedule.id",
    "parties": "%(account_parties)s::jsonb -> schedule.billing_account_id::text",
    "deferred_increases": "'[]'",
    "charge_amount": "schedule.amount",
    "tax_amount": TAX_SQL,
    "amount": f"schedule.amount + {TAX_SQL}",
    "outstanding_amount": f"schedule.amount + {TAX_SQL}",
}


def bill_schedule_groups(schedules: QuerySet[ChargeSchedule], accounts: Mapping[UUID, AccountRow]) -> None:
    """Bill the large groups among the due `schedules` that need no proration. The others stay due."""
    groups = (
        schedules.filter(HAS_REGULAR_NEXT_PERIOD)
        .values(*GROUP_COLUMNS)
        .annotate(
            schedule_count=Count("id"),
            schedule_ids=ArrayAgg(Cast("id", TextField()), order_by="id"),
            account_ids=ArrayAgg("billing_account_id", distinct=True),
        )
        .filter(schedule_count__gte=MIN_GROUP_SIZE)
    )
    unsettled_ids: set[UUID] = set()
    for group in groups:
        schedule = ChargeSchedule.objects.get(id=group["schedule_ids"][0])
        account = lock_account(schedule.billing_account_id)
        if any(period.billed_days for period in list_due_periods(schedule, account.property.get_today())):
            continue
        group_accounts = [accounts[account_id] for account_id in group["account_ids"]]
        for invoice in build_next_invoices(schedule, account):
            _insert_copies(invoice, group["schedule_ids"], group_accounts)
            unsettled_ids.update(item.id for item in group_accounts if needs_settlement(invoice, item))
        with connection.cursor() as cursor:
            cursor.execute(
                f"UPDATE {ChargeSchedule._meta.db_table} SET next_due_date = %s WHERE id = ANY(%s::uuid[])",
                [schedule.next_due_date, format_id_array(group["schedule_ids"])],
            )
    if unsettled_ids:
        settle_accounts(lock_accounts(unsettled_ids).values())


def _insert_copies(invoice: Invoice, schedule_ids: Sequence[str], accounts: Sequence[AccountRow]) -> None:
    columns = [field.attname for field in Invoice._meta.concrete_fields]
    expressions = [COLUMN_EXPRESSIONS.get(column, f"%({column})s") for column in columns]
    parameters = {
        **{column: getattr(invoice, column) for column in columns if column not in COLUMN_EXPRESSIONS},
        "schedule_ids": format_id_array(schedule_ids),
        "invoice_ids": format_id_array([str(uuid7()) for _ in schedule_ids]),
        "first_number": reserve_numbers(invoice.portfolio_id, "invoice", len(schedule_ids)).start,
        "account_parties": json.dumps({str(account.id): account.parties for account in accounts}),
        "decimal_places": DECIMAL_PLACES[invoice.currency],
    }
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {Invoice._meta.db_table} ({', '.join(columns)}) SELECT {', '.join(expressions)} "
            "FROM unnest(%(schedule_ids)s::uuid[], %(invoice_ids)s::uuid[]) "
            "WITH ORDINALITY AS source (schedule_id, invoice_id, position) "
            f"JOIN {ChargeSchedule._meta.db_table} AS schedule ON schedule.id = source.schedule_id "
            # Without this condition the join scans every portfolio's schedules.
            "WHERE schedule.id = ANY(%(schedule_ids)s::uuid[])",
            parameters,
        )
