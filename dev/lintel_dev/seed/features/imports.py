"""A bank statement with a line in every status, and parking spaces that came from a spreadsheet."""

from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from lintel.banking.services.imports import import_statement
from lintel.banking.services.review import book_line, ignore_line, match_line
from lintel.billing.models import BillingAccount, Payment
from lintel.core.csv_export import CsvRow, format_csv_rows
from lintel.core.tabular.table import ReadOptions
from lintel.imports.services import create_unit_import
from lintel.portfolios.models import Membership
from lintel_dev.seed.features.billing import CREDIT_UNIT, TWO_MONTHS_LATE_UNIT, UNDERPAID_UNIT
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

RECORDED_PAYMENT_COUNT = 9


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    owner = portfolios.rental_owner
    timeline.schedule_before_now(
        timedelta(), partial(import_bank_statement, owner, timeline.today - timedelta(days=1))
    )
    timeline.schedule_before_now(timedelta(), partial(import_parking_spaces, owner))


def import_bank_statement(owner: Membership, day: date) -> None:
    accounts = {
        account.get_unit_name(): account
        for account in BillingAccount.objects.filter(portfolio=owner.portfolio)
        .select_parties()
        .order_by("id")
    }
    prepaid, late, underpaid = (
        accounts[name] for name in (CREDIT_UNIT, TWO_MONTHS_LATE_UNIT, UNDERPAID_UNIT)
    )
    transfers = Payment.objects.filter(
        portfolio=owner.portfolio, method="bank", currency=late.currency, reversal_date=None
    )
    payments = list(
        transfers.select_related("billing_account").order_by("-date", "-id")[:RECORDED_PAYMENT_COUNT]
    )
    rows: list[CsvRow] = [
        ("Transaction ID", "Date", "Name", "Description", "Amount"),
        ("T1", day, prepaid.get_payer_name(), f"Advance {prepaid.payment_reference}", 50),
        ("T2", day, late.get_payer_name().upper(), "Rent, sorry it is late", 1000),
        ("T3", day, "Housing benefits office", f"Claim 88214 {underpaid.payment_reference[:-1]}", 300),
        ("T4", day, "City Water", "Direct debit 40417", Decimal("-212.40")),
        ("T5", day, "Northgate Insurance", "Policy 7731 instalment", -185),
        ("T6", day, "", "Monthly account fee", Decimal("-9.50")),
        ("T7", day, "", "Transfer to savings", -5000),
    ]
    for payment in payments:
        account = payment.billing_account
        rows.append(
            (
                payment.number,
                payment.date,
                account.get_payer_name(),
                f"Rent {account.payment_reference}",
                payment.amount,
            )
        )
    lines = import_statement(
        owner, file_name="Current account.csv", content=format_csv_rows(rows).encode(), options=ReadOptions()
    ).lines
    for payment in payments[1:]:
        match_line(owner, lines.get(transaction_identifier=str(payment.number)), payment=payment)
    book_line(owner, lines.get(transaction_identifier="T6"), property=late.property, category="bank_fees")
    ignore_line(owner, lines.get(transaction_identifier="T7"))


def import_parking_spaces(owner: Membership) -> None:
    rows = [("Property", "Unit"), *(("Wharf Garages", f"G{number}") for number in range(1, 5))]
    create_unit_import(
        owner, file_name="Garages.csv", content=format_csv_rows(rows).encode(), options=ReadOptions()
    )
