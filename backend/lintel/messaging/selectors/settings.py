"""A portfolio's templates and reminder rules. Those that it has not changed are unsaved defaults."""

from uuid import UUID, uuid5

from lintel.core.errors import AccessDeniedError
from lintel.messaging.choices import MessageChannel, ReminderKind, TemplateChannel
from lintel.messaging.default_templates import DEFAULT_TEMPLATES
from lintel.messaging.models import MessageTemplate, ReminderRule
from lintel.outbox.selectors import is_channel_available

DEFAULT_DAY_COUNTS = {
    ReminderKind.BEFORE_DUE: 3,
    ReminderKind.ON_DUE: 0,
    ReminderKind.AFTER_DUE: 3,
    ReminderKind.SECOND_NOTICE: 14,
}


def list_templates(portfolio_id: UUID) -> list[MessageTemplate]:
    """Return the built-in templates, in the active language, and then the portfolio's own."""
    stored_templates = MessageTemplate.objects.filter(portfolio_id=portfolio_id).order_by("name").in_bulk()
    templates = []
    for key, default in DEFAULT_TEMPLATES.items():
        for channel, subject, body in (
            (TemplateChannel.EMAIL, default.subject, default.body),
            (TemplateChannel.SMS, "", default.sms_body),
        ):
            # A derived id addresses a built-in template whether or not it has a row.
            template_id = uuid5(portfolio_id, f"{key}.{channel}")
            template = stored_templates.pop(template_id, None) or MessageTemplate(
                id=template_id,
                portfolio_id=portfolio_id,
                default_key=key,
                channel=channel,
                subject=str(subject),
                body=str(body),
            )
            template.name = str(default.name)
            templates.append(template)
    return [*templates, *stored_templates.values()]


def get_template(portfolio_id: UUID, template_id: UUID) -> MessageTemplate:
    for template in list_templates(portfolio_id):
        if template.id == template_id:
            return template
    raise AccessDeniedError


def list_default_channels() -> list[str]:
    if is_channel_available(MessageChannel.EMAIL):
        return [MessageChannel.IN_APP, MessageChannel.EMAIL]
    return [MessageChannel.IN_APP]


def list_reminder_rules(portfolio_id: UUID) -> list[ReminderRule]:
    stored_rules = {rule.kind: rule for rule in ReminderRule.objects.filter(portfolio_id=portfolio_id)}
    return [
        stored_rules.get(kind)
        or ReminderRule(
            portfolio_id=portfolio_id, kind=kind, day_count=day_count, channels=list_default_channels()
        )
        for kind, day_count in DEFAULT_DAY_COUNTS.items()
    ]
