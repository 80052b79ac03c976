from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.portfolios.activity import record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.sales import texts
from lintel.sales.calculations import calculate_percent
from lintel.sales.models import PaymentPlan, PlanTemplate, Stage


@transaction.atomic
def create_template(actor: Membership, *, name: str, payment_plan: PaymentPlan) -> PlanTemplate:
    """Save the stages of `payment_plan` as percentages, with dates relative to the booking."""
    stages = list(payment_plan.stages.select_related("milestone"))
    percents = [
        stage.percent or calculate_percent(stage.amount, payment_plan.total_price) for stage in stages
    ]
    percents[-1] += 100 - sum(percents)
    template, is_created = PlanTemplate.objects.get_or_create(
        portfolio_id=payment_plan.portfolio_id,
        name=name,
        defaults={"stages": [_serialize_stage(*pair) for pair in zip(stages, percents, strict=True)]},
    )
    if not is_created:
        message = _("There is already a template called {name}.").format(name=name)
        raise InvalidInputError("name", "duplicate_name", message)
    _log_template(actor, template, texts.TEMPLATE_CREATED)
    return template


@transaction.atomic
def delete_template(actor: Membership, template: PlanTemplate) -> None:
    _log_template(actor, template, texts.TEMPLATE_DELETED)
    template.delete()


def _serialize_stage(stage: Stage, percent: Decimal) -> dict[str, Any]:
    return {
        "name": stage.name,
        "percent": str(percent),
        "days_after_booking": max((stage.due_date - stage.plan.booking_date).days, 0)
        if stage.due_date
        else None,
        "milestone_name": stage.milestone.name if stage.milestone else None,
        "days_after_milestone": stage.days_after_milestone,
    }


def _log_template(actor: Membership, template: PlanTemplate, text: TextTemplate) -> None:
    record_activity(
        actor,
        text.bind_parameters(name=template.name),
        RecordReference(RecordType.PORTFOLIO, template.portfolio_id),
        Audience(template.portfolio_id, Permission.VIEW_BILLING),
    )
