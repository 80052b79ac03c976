"""The scans that move billing forward in time. Each is idempotent and catches up after downtime."""

import logging
from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from lintel.billing.calculations.periods import GENERATION_HORIZON
from lintel.billing.models import ChargeSchedule, Invoice, PayerChange
from lintel.billing.services.activity import publish_account_changes
from lintel.billing.services.bulk_generation import bill_schedule_groups
from lintel.billing.services.generation import bill_schedules
from lintel.billing.services.locks import lock_account_rows, lock_accounts
from lintel.billing.services.payers import apply_payer_change
from lintel.billing.services.settlement import ACCOUNT_BATCH_SIZE, refresh_accounts
from lintel.core.bulk import split_batches
from lintel.core.dates import get_local_date
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.properties.models import Property

logger = logging.getLogger(__name__)


def find_due_schedules(**scope: UUID) -> QuerySet[ChargeSchedule]:
    is_due = build_date_condition("next_due_date", scope, GENERATION_HORIZON)
    return ChargeSchedule.objects.filter_billable().filter(is_due, **scope)


def find_invoices_to_review(**scope: UUID) -> QuerySet[Invoice]:
    return Invoice.objects.filter(build_date_condition("review_date", scope), **scope)


def find_due_payer_changes(**scope: UUID) -> QuerySet[PayerChange]:
    return PayerChange.objects.filter(build_date_condition("effective_date", scope), **scope)


def run_billing(portfolio_id: UUID) -> None:
    """Apply planned payer changes, generate invoices, and bring statuses, fees and alerts up to today."""
    for change in find_due_payer_changes(portfolio_id=portfolio_id):
        try:
            apply_payer_change(change)
        except InvalidInputError:
            # One refused change must not stop the billing of the whole portfolio.
            logger.exception("The job skipped payer change %s", change.id)
    generate_invoices(portfolio_id)
    review_invoices(portfolio_id)


def generate_invoices(portfolio_id: UUID) -> None:
    schedules = find_due_schedules(portfolio_id=portfolio_id)

    def bill_accounts(account_ids: Sequence[UUID]) -> None:
        accounts = lock_account_rows(account_ids)
        due_schedules = schedules.filter(billing_account_id__in_ids=account_ids)
        bill_schedule_groups(due_schedules, accounts)
        if other_schedules := list(due_schedules.order_by("id")):
            bill_schedules(
                other_schedules, lock_accounts(item.billing_account_id for item in other_schedules)
            )
        publish_account_changes(RecordType.INVOICE, accounts.values())

    process_batches(_list_account_ids(schedules), bill_accounts)


def review_invoices(portfolio_id: UUID) -> None:
    process_batches(_list_account_ids(find_invoices_to_review(portfolio_id=portfolio_id)), _review_accounts)


def build_date_condition(column: str, scope: dict[str, UUID], lead_time: timedelta = timedelta()) -> Q:
    """Match rows whose `column` is at most `lead_time` after today in their property's time zone."""
    time_zones = defaultdict(list)
    for time_zone in Property.objects.filter(**scope).values_list("time_zone", flat=True).distinct():
        time_zones[get_local_date(time_zone) + lead_time].append(time_zone)
    condition = Q(pk__in=[])
    for last_date, names in time_zones.items():
        condition |= Q(**{f"{column}__lte": last_date}, property__time_zone__in=names)
    return condition


def _list_account_ids(records: QuerySet[Any]) -> list[UUID]:
    return list(
        records.order_by("billing_account_id").values_list("billing_account_id", flat=True).distinct()
    )


def _review_accounts(account_ids: Sequence[UUID]) -> None:
    accounts = lock_accounts(account_ids).values()
    refresh_accounts(accounts)
    publish_account_changes(RecordType.INVOICE, accounts)


def process_batches(
    record_ids: Sequence[UUID],
    process_batch: Callable[[Sequence[UUID]], None],
    batch_size: int = ACCOUNT_BATCH_SIZE,
) -> None:
    """Commit each batch separately, so that a request never waits long for a lock."""
    for batch in split_batches(record_ids, batch_size):
        try:
            with transaction.atomic():
                process_batch(batch)
        except InvalidInputError:
            # One record whose change is refused must not stop the others.
            if len(batch) > 1:
                process_batches(batch, process_batch, batch_size=1)
            else:
                logger.exception("The job skipped record %s", batch[0])
