from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.services.activity import publish_account_changes
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.ledger.services.validation import validate_past_date
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property
from lintel.sales import texts
from lintel.sales.choices import SaleStatus
from lintel.sales.models import Milestone
from lintel.sales.services.stages import schedule_waiting_stages


def lock_milestones(property_id: UUID) -> dict[UUID, Milestone]:
    """Lock before units and accounts. Otherwise a plan saved during a completion would stay unissued."""
    milestones = Milestone.objects.filter(property_id=property_id).select_for_update(no_key=True)
    return {milestone.id: milestone for milestone in milestones.order_by("id")}


@transaction.atomic
def create_milestone(
    actor: Membership, *, property: Property, name: str, expected_date: date | None = None
) -> Milestone:
    milestone = Milestone(
        portfolio_id=property.portfolio_id, property=property, name=name, expected_date=expected_date
    )
    _require_unused_name(milestone, name)
    milestone.save()
    _log_milestone(actor, milestone, texts.MILESTONE_CREATED)
    return milestone


@transaction.atomic
def update_milestone(actor: Membership, milestone: Milestone, **changes: Any) -> None:
    """Change `name` or `expected_date`. The latter moves the waiting stages in the forecast."""
    _lock_milestone(milestone)
    _require_unused_name(milestone, changes.get("name", milestone.name))
    milestone.update_fields(**changes)
    _schedule_stages(actor, milestone)
    _log_milestone(actor, milestone, texts.MILESTONE_UPDATED)


@transaction.atomic
def complete_milestone(actor: Membership, milestone: Milestone, completed_date: date | None = None) -> None:
    """Issue every buyer's invoice for `milestone`. A repeated call changes nothing."""
    _lock_milestone(milestone)
    if milestone.completed_date:
        return
    today = milestone.property.get_today()
    validate_past_date(milestone.property, completed_date or today, "completed_date")
    milestone.update_fields(completed_date=completed_date or today)
    _schedule_stages(actor, milestone)
    _log_milestone(actor, milestone, texts.MILESTONE_COMPLETED)


@transaction.atomic
def delete_milestone(actor: Membership, milestone: Milestone) -> None:
    _lock_milestone(milestone)
    if milestone.stages.exclude(plan__status=SaleStatus.CANCELLED).exists():
        raise InvalidInputError(
            None, "has_stages", _("Payment plans use this milestone, so it cannot be deleted.")
        )
    _log_milestone(actor, milestone, texts.MILESTONE_DELETED)
    milestone.delete()


def _lock_milestone(milestone: Milestone) -> None:
    locked_milestone = lock_milestones(milestone.property_id).get(milestone.id)
    if locked_milestone is None:
        raise AccessDeniedError
    milestone.expected_date = locked_milestone.expected_date
    milestone.completed_date = locked_milestone.completed_date


def _schedule_stages(actor: Membership, milestone: Milestone) -> None:
    waiting_stages = milestone.stages.filter(invoice__due_date=None).exclude(
        plan__status=SaleStatus.CANCELLED
    )
    stages = list(waiting_stages.select_related("invoice", "plan__billing_account__property"))
    schedule_waiting_stages(actor, stages)
    publish_account_changes(RecordType.PAYMENT_PLAN, (stage.plan.billing_account for stage in stages))


def _require_unused_name(milestone: Milestone, name: str) -> None:
    if milestone.property.milestones.filter(name__iexact=name).exclude(id=milestone.id).exists():
        message = _("This property already has a milestone called {name}.").format(name=name)
        raise InvalidInputError("name", "duplicate_name", message)


def _log_milestone(actor: Membership, milestone: Milestone, template: TextTemplate) -> None:
    property = milestone.property
    record_activity(
        actor,
        template.bind_parameters(name=milestone.name, property=property.name),
        RecordReference(RecordType.PROPERTY, property.id),
        property.get_audience(Permission.VIEW_BILLING),
    )
