"""Changes to templates and reminder rules, which apply to every property of a portfolio."""

from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.calculations.periods import GENERATION_HORIZON
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.messaging import texts
from lintel.messaging.choices import ReminderKind, TemplateChannel
from lintel.messaging.models import MessageTemplate, ReminderRule
from lintel.messaging.validation import validate_sms_length
from lintel.portfolios.activity import record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission


@transaction.atomic
def create_template(actor: Membership, **fields: Any) -> MessageTemplate:
    _require_all_properties(actor)
    template = MessageTemplate(portfolio_id=actor.portfolio_id, **fields)
    _save_template(actor, template)
    return template


@transaction.atomic
def update_template(actor: Membership, template: MessageTemplate, **fields: str) -> None:
    _require_all_properties(actor)
    if template.is_built_in():
        fields.pop("name", None)
    # Storing an unchanged default would fix it in the editor's language.
    if all(getattr(template, name) == value for name, value in fields.items()):
        return
    for name, value in fields.items():
        setattr(template, name, value)
    _save_template(actor, template)


@transaction.atomic
def delete_template(actor: Membership, template: MessageTemplate) -> None:
    """Delete a portfolio's own `template`, or restore the default text of a built-in one."""
    _require_all_properties(actor)
    text = texts.TEMPLATE_RESET if template.is_built_in() else texts.TEMPLATE_DELETED
    template.delete()
    _record_change(actor, text.bind_parameters(name=template.name))


@transaction.atomic
def set_reminder_rule(actor: Membership, *, kind: str, day_count: int, **fields: Any) -> ReminderRule:
    _require_all_properties(actor)
    if kind == ReminderKind.ON_DUE:
        day_count = 0
    elif day_count == 0:
        raise InvalidInputError("day_count", "min_value", _("Enter at least one day."))
    elif kind == ReminderKind.BEFORE_DUE and day_count > GENERATION_HORIZON.days:
        message = _("Enter at most {count} days.").format(count=GENERATION_HORIZON.days)
        raise InvalidInputError("day_count", "max_value", message)
    rule, _is_created = ReminderRule.objects.update_or_create(
        portfolio_id=actor.portfolio_id, kind=kind, defaults={"day_count": day_count, **fields}
    )
    _record_change(actor, texts.REMINDER_RULE_CHANGED.bind_parameters())
    return rule


def _require_all_properties(actor: Membership) -> None:
    if actor.is_property_limited:
        raise AccessDeniedError


def _save_template(actor: Membership, template: MessageTemplate) -> None:
    if template.channel == TemplateChannel.SMS:
        validate_sms_length(template.body, "body")
        template.subject = ""
    elif not template.subject:
        raise InvalidInputError("subject", "required", _("An e-mail needs a subject."))
    # An upsert, because concurrent first edits of a built-in template insert the same id.
    MessageTemplate.objects.bulk_create(
        [template], update_conflicts=True, unique_fields=["id"], update_fields=["name", "subject", "body"]
    )
    _record_change(actor, texts.TEMPLATE_SAVED.bind_parameters(name=template.name))


def _record_change(actor: Membership, text: StoredText) -> None:
    target = RecordReference(RecordType.PORTFOLIO, actor.portfolio_id)
    record_activity(actor, text, target, Audience(actor.portfolio_id, Permission.SEND_MESSAGES))
