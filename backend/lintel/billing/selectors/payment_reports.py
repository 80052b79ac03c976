from datetime import timedelta

from django.db.models import QuerySet

from lintel.billing.choices import PaymentKind
from lintel.billing.models import Payment, PaymentReport

# A transfer can reach the bank some days after the payer sends it.
MATCH_WINDOW = timedelta(days=7)


def list_matching_payments(report: PaymentReport) -> QuerySet[Payment]:
    """Return the recorded payments that could be the one that `report` describes."""
    return Payment.objects.filter(
        billing_account=report.billing_account_id,
        kind=PaymentKind.MONEY,
        amount=report.amount,
        date__range=(report.date - MATCH_WINDOW, report.date + MATCH_WINDOW),
        reversal_date=None,
        report=None,
    ).order_by("date", "id")
