from django.db import models
from django.db.models import Q

from lintel.billing.choices import PaymentMethod
from lintel.billing.models.accounts import AccountRecord, PayerQuerySet
from lintel.billing.models.payments import Payment
from lintel.core.models import MoneyField
from lintel.documents.models import Media
from lintel.portfolios.models import Membership


class PaymentReportStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class PaymentReportQuerySet(PayerQuerySet["PaymentReport"]):
    pass


class PaymentReport(AccountRecord):
    """A payer's claim to have paid. It changes no balance; the `payment` that confirms it does."""

    amount = MoneyField()
    date = models.DateField()
    method = models.CharField(choices=PaymentMethod)
    reference = models.CharField(max_length=200, blank=True)
    proof = models.ForeignKey(Media, models.PROTECT, null=True, related_name="+")
    status = models.CharField(choices=PaymentReportStatus, default=PaymentReportStatus.PENDING)
    payment = models.OneToOneField(Payment, models.PROTECT, null=True, related_name="report")
    decline_reason = models.CharField(blank=True)
    closed_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")

    objects = PaymentReportQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="payment_report_amount_positive", condition=Q(amount__gt=0)),
            models.CheckConstraint(
                name="only_confirmed_report_has_payment", condition=Q(status="confirmed") ^ Q(payment=None)
            ),
        ]
        indexes = [models.Index(name="payment_report_list", fields=["portfolio", "id"])]
