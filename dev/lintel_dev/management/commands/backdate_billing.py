from argparse import ArgumentParser
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand
from django.db import models, transaction

from lintel.billing.models import Adjustment, EarlierTerms
from lintel.billing.services.jobs import run_billing
from lintel.ledger.models import LedgerAccount
from lintel.properties.models import Unit
from lintel_dev.backdating import shift_dates


class Command(BaseCommand):
    help = "Move a unit's billing records back by a number of days, and run the billing job."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("unit_id", type=UUID)
        parser.add_argument("days", type=int)

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        unit = Unit.objects.get(id=options["unit_id"])
        interval = timedelta(days=options["days"])
        # Entries can move to another month, so the totals job has to add them up again.
        unit.property.monthly_totals.all().delete()
        unit.property.ledger_entries.update(is_summarized=False)
        # Oldest first, so that no row takes a unique date that another row still holds.
        querysets: list[models.QuerySet[Any]] = [
            unit.billing_accounts.select_for_update(),
            unit.charge_schedules.all(),
            EarlierTerms.objects.filter(schedule__unit=unit).order_by("effective_date"),
            unit.invoices.order_by("period_start_date"),
            Adjustment.objects.filter(invoice__unit=unit),
            unit.payments.all(),
            unit.refunds.all(),
            unit.payer_changes.all(),
            unit.ledger_entries.exclude(account=LedgerAccount.EXPENSE),
        ]
        for queryset in querysets:
            for record in queryset:
                shift_dates(record, interval)
        run_billing(unit.portfolio_id)
