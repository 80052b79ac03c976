from decimal import Decimal

from lintel.billing.tests.factories import create_payment
from lintel.sales.calculations import StageDraft
from lintel.sales.services.plans import create_plan


def create_sale(actor, unit, buyer, milestone=None, **fields):
    """Sell `unit` for 300,000: 10% today, 40% 14 days after `milestone`, and 50% without a date."""
    stages = [
        StageDraft(name="Booking", percent=Decimal(10), due_date=unit.property.get_today()),
        StageDraft(name="Structure", percent=Decimal(40), milestone=milestone, days_after_milestone=14),
        StageDraft(name="Handover", percent=Decimal(50)),
    ]
    return create_plan(
        actor, unit=unit, buyer_member=buyer, total_price=Decimal(300_000), stages=stages, **fields
    )


def pay_plan(plan, amount):
    return create_payment(plan.unit, amount, account=plan.billing_account)
