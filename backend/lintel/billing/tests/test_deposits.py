from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.account_state import calculate_account_state
from lintel.billing.models import BillingAccount
from lintel.billing.services.corrections import adjust_invoice
from lintel.billing.services.opening_deposits import OpeningDeposit, record_opening_deposits
from lintel.billing.services.payments import reverse_payment
from lintel.billing.services.refunds import record_refund
from lintel.billing.tests.factories import (
    advance_to_date,
    create_account,
    create_invoice,
    create_payment,
    create_schedule,
)
from lintel.billing.tests.queries import get_ledger_totals, list_invoice_values
from lintel.core.errors import InvalidInputError
from lintel.properties.tests.factories import UnitFactory


def refund_amount(unit, amount, **fields):
    return record_refund(None, billing_account=create_account(unit), amount=Decimal(amount), **fields)


def pay_deposit(unit, due_date=None):
    create_invoice(unit, "1000", due_date, "deposit")
    return create_payment(unit, "1000")


def test_deposit_settles_arrears_and_damage_and_rest_is_refunded(unit, clock):
    pay_deposit(unit)
    advance_to_date(clock, "2027-09-01")
    create_invoice(unit, "600")
    create_invoice(unit, "150", kind="other")

    create_payment(unit, "750", kind="applied_deposit")
    refund_amount(unit, "250", is_deposit=True)

    assert BillingAccount.objects.values_list("deposit_amount", "balance_due").get() == (0, 0)
    assert get_ledger_totals() == {"income/rent": 600, "income/other": 150}


def test_applying_more_than_deposit_held_is_refused(unit):
    pay_deposit(unit)

    with pytest.raises(InvalidInputError, match="deposit_exceeded"):
        create_payment(unit, "1000.01", kind="applied_deposit")


def test_reversing_payment_behind_refunded_deposit_is_refused(owner, unit):
    payment = pay_deposit(unit)
    refund_amount(unit, "250", is_deposit=True)

    with pytest.raises(InvalidInputError, match="deposit_exceeded"):
        reverse_payment(owner, payment, "Bounced cheque")


def test_deposit_paid_ahead_cannot_be_refunded_as_credit(unit):
    pay_deposit(unit, "2027-07-20")

    with pytest.raises(InvalidInputError, match="not_refundable"):
        refund_amount(unit, "100")


@pytest.mark.parametrize("kind", ["opening_credit", "write_off"])
def test_credit_that_is_not_money_skips_deposit_and_posts_nothing(unit, kind):
    create_invoice(unit, kind="deposit")
    create_invoice(unit)

    create_payment(unit, kind=kind)

    assert list_invoice_values("kind", "status") == [("deposit", "due"), ("rent", "paid")]
    assert get_ledger_totals() == {}


def test_unused_write_off_is_not_refundable(owner, unit):
    invoice = create_invoice(unit)
    create_payment(unit, kind="write_off")
    adjust_invoice(owner, invoice=invoice, amount=Decimal(-1000), reason="Billed in error")

    create_payment(unit, "100")

    assert calculate_account_state(BillingAccount.objects.get()).refundable_amount == 100


def test_opening_deposit_posts_opening_entry(unit):
    record_opening_deposits(None, [OpeningDeposit(create_account(unit), Decimal(800), date(2027, 7, 1))])

    assert BillingAccount.objects.get().deposit_amount == 800
    assert get_ledger_totals() == {"deposit/opening": 800}


def test_job_bills_other_accounts_when_one_is_refused(unit, clock):
    other_unit = UnitFactory(property=unit.property)
    create_schedule(unit, start_date="2027-08-01")
    create_schedule(other_unit, start_date="2027-08-01")
    pay_deposit(unit, "2027-09-01")
    refund_amount(unit, "1000", is_deposit=True)

    advance_to_date(clock, "2027-07-02")

    assert list_invoice_values("unit", kind="rent") == [other_unit.id]
