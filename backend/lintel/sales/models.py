from datetime import date, timedelta

from django.db import models
from django.db.models import Q

from lintel.billing.choices import InvoiceStatus
from lintel.billing.models import Invoice
from lintel.billing.models.accounts import AccountRecord, PayerQuerySet
from lintel.billing.models.schedules import LateFeeModel
from lintel.core.models import BaseModel, MoneyField
from lintel.portfolios.models import PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property
from lintel.sales.choices import SaleStatus, StageStatus


class MilestoneQuerySet(PortfolioQuerySet["Milestone"]):
    pass


class Milestone(PortfolioModel):
    """A construction event of one property. Completing it issues the stages that wait for it."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="milestones")
    name = models.CharField()
    expected_date = models.DateField(null=True)
    completed_date = models.DateField(null=True)

    objects = MilestoneQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="milestone_list", fields=["portfolio", "property", "id"])]


class PaymentPlanQuerySet(PayerQuerySet["PaymentPlan"]):
    def filter_live(self) -> "PaymentPlanQuerySet":
        return self.exclude(status=SaleStatus.CANCELLED)


class PaymentPlan(AccountRecord, LateFeeModel):
    """One sale of one unit. The buyer is the payer of `billing_account`, which holds only this sale."""

    total_price = MoneyField()
    status = models.CharField(choices=SaleStatus)
    booking_date = models.DateField()
    # The day of the handover or the cancellation.
    end_date = models.DateField(null=True)
    cancellation_reason = models.CharField(blank=True)
    # How a cancellation divided the money received.
    kept_amount = MoneyField(null=True)
    refund_amount = MoneyField(null=True)

    objects = PaymentPlanQuerySet.as_manager()

    class Meta:
        default_related_name = "payment_plans"
        constraints = [
            models.UniqueConstraint(
                name="one_live_plan_per_unit", fields=["unit"], condition=~Q(status="cancelled")
            ),
            models.CheckConstraint(name="plan_price_positive", condition=Q(total_price__gt=0)),
        ]
        indexes = [models.Index(name="payment_plan_list", fields=["portfolio", "id"])]


class Stage(BaseModel):
    """One instalment. With neither `due_date` nor `milestone`, it waits until an edit sets one."""

    plan = models.ForeignKey(PaymentPlan, models.PROTECT, related_name="stages")
    index = models.PositiveSmallIntegerField()
    name = models.CharField()
    # Null when the stage was entered as an amount.
    percent = models.DecimalField(max_digits=7, decimal_places=4, null=True)
    amount = MoneyField()
    due_date = models.DateField(null=True)
    milestone = models.ForeignKey(Milestone, models.SET_NULL, null=True, related_name="stages")
    days_after_milestone = models.PositiveSmallIntegerField(default=0)
    invoice = models.OneToOneField(Invoice, models.PROTECT, related_name="stage")

    class Meta:
        ordering = ["index"]
        constraints = [
            models.CheckConstraint(name="stage_amount_positive", condition=Q(amount__gt=0)),
            models.CheckConstraint(
                name="stage_has_one_trigger", condition=Q(due_date=None) | Q(milestone=None)
            ),
        ]

    def get_status(self) -> StageStatus:
        if self.invoice.status == InvoiceStatus.VOID:
            return StageStatus.CANCELLED
        if self.invoice.status == InvoiceStatus.PAID:
            return StageStatus.PAID
        if self.invoice.paid_amount:
            return StageStatus.PARTIAL
        return StageStatus.DUE if self.invoice.is_open else StageStatus.PENDING

    def calculate_due_date(self) -> date | None:
        """Return the due date, if known. A milestone completed before the sale counts from the booking."""
        if self.milestone and self.milestone.completed_date:
            start_date = max(self.milestone.completed_date, self.plan.booking_date)
            return start_date + timedelta(days=self.days_after_milestone)
        return self.due_date

    def calculate_expected_date(self) -> date | None:
        if self.milestone and self.milestone.expected_date:
            return self.milestone.expected_date + timedelta(days=self.days_after_milestone)
        return None


class PlanTemplateQuerySet(PortfolioQuerySet["PlanTemplate"]):
    property_path = None


class PlanTemplate(PortfolioModel):
    name = models.CharField()
    # The fields of TemplateStageSerializer. A milestone is stored by name, so that any property can use it.
    stages = models.JSONField()

    objects = PlanTemplateQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="plan_template_name_unique", fields=["portfolio", "name"])
        ]
