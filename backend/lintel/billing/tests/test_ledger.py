from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.services.corrections import adjust_invoice
from lintel.billing.services.payments import reverse_payment
from lintel.billing.tests.factories import FLAT_FEE, advance_to_date, create_invoice, create_payment
from lintel.billing.tests.queries import get_ledger_totals
from lintel.ledger.models import LedgerEntry


def test_payment_settles_charge_and_tax_pro_rata(unit):
    create_invoice(unit, "5000", tax_percent=Decimal(20))

    create_payment(unit, "3000")

    assert get_ledger_totals() == {"income/rent": 2500, "tax/tax": 500}


def test_tax_is_rounded_on_running_total(unit):
    create_invoice(unit, "100", tax_percent=Decimal(20))

    for _ in range(3):
        create_payment(unit, "40")

    assert get_ledger_totals() == {"income/rent": 100, "tax/tax": 20}


def test_adjustment_applies_to_charge_and_tax_pro_rata(owner, unit):
    invoice = create_invoice(unit, "1000", tax_percent=Decimal(20))
    create_payment(unit, "1200")

    adjust_invoice(owner, invoice=invoice, amount=Decimal(-120), reason="Goodwill")

    assert get_ledger_totals() == {"income/rent": 900, "tax/tax": 180, "income/prepayment": 120}


def test_late_fee_is_settled_last(unit):
    create_invoice(unit, "1000", "2027-06-01", late_fee_rule=FLAT_FEE)

    create_payment(unit, "1020")

    assert get_ledger_totals() == {"income/rent": 1000, "income/late_fee": 20}


@pytest.mark.parametrize(
    ("kind", "expected_key"),
    [("service", "income/service"), ("sinking", "fund/sinking"), ("deposit", "deposit/deposit")],
)
def test_invoice_kind_selects_ledger_account(unit, kind, expected_key):
    create_payment(unit, account=create_invoice(unit, kind=kind).billing_account)

    assert get_ledger_totals() == {expected_key: 1000}


def test_reclassified_prepayment_keeps_payment_date_and_rate(unit, clock):
    unit.property.update_fields(currency="GBP")
    create_payment(unit, "900", fx_rate=Decimal("1.17"))
    advance_to_date(clock, "2027-08-01")

    create_invoice(unit, "900")

    assert get_ledger_totals() == {"income/rent": 900}
    assert set(LedgerEntry.objects.values_list("date", "fx_rate")) == {(date(2027, 7, 1), Decimal("1.17"))}


def test_reversal_does_not_change_closed_period(owner, portfolio, unit):
    payment = create_payment(unit, date="2026-12-15")
    portfolio.update_fields(closed_through_date=date(2026, 12, 31))

    reverse_payment(owner, payment, "Bounced cheque")

    assert get_ledger_totals(date__year=2026) == {"income/prepayment": 1000}
    assert get_ledger_totals(date="2027-07-01") == {"income/prepayment": -1000}
