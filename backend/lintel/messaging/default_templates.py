from typing import NamedTuple

from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.messaging.choices import ReminderKind


class DefaultTemplate(NamedTuple):
    name: StrOrPromise
    subject: StrOrPromise
    body: StrOrPromise
    sms_body: StrOrPromise


DEFAULT_TEMPLATES: dict[str, DefaultTemplate] = {
    ReminderKind.BEFORE_DUE: DefaultTemplate(
        ReminderKind.BEFORE_DUE.label,
        _("Your payment is due soon"),
        _(
            "Dear {{name}},\n\nThis is a reminder that {{due_amount}} for {{unit}} is due on {{due_date}}."
            "\n\nIf you have already paid, thank you, and please ignore this message."
        ),
        _("Dear {{name}}, {{due_amount}} for {{unit}} is due on {{due_date}}. Thank you."),
    ),
    ReminderKind.ON_DUE: DefaultTemplate(
        ReminderKind.ON_DUE.label,
        _("Your payment is now due"),
        _(
            "Dear {{name}},\n\nYour payment of {{due_amount}} for {{unit}} is now due ({{due_date}})."
            "\n\nIf you have already paid, thank you, and please ignore this message."
        ),
        _("Dear {{name}}, {{due_amount}} for {{unit}} is now due ({{due_date}}). Thank you."),
    ),
    ReminderKind.AFTER_DUE: DefaultTemplate(
        ReminderKind.AFTER_DUE.label,
        _("We have not received your payment"),
        _(
            "Dear {{name}},\n\nOur records show {{due_amount}} still to pay for {{unit}}. "
            "The earliest due date was {{due_date}}.\n\n"
            "Please pay as soon as you can. If you have already paid, let us know."
        ),
        _("Dear {{name}}, {{due_amount}} is still to pay for {{unit}}, first due on {{due_date}}."),
    ),
    ReminderKind.SECOND_NOTICE: DefaultTemplate(
        ReminderKind.SECOND_NOTICE.label,
        _("Your payment is still outstanding"),
        _(
            "Dear {{name}},\n\nWe are still waiting for {{due_amount}} for {{unit}}. "
            "The earliest due date was {{due_date}}.\n\n"
            "Please pay now. If that is difficult, contact us so that we can agree on a plan."
        ),
        _("Dear {{name}}, we are still waiting for {{due_amount}} for {{unit}}. Please pay or contact us."),
    ),
    "welcome": DefaultTemplate(
        _("Welcome"),
        _("Welcome to the building"),
        _(
            "Dear {{name}},\n\nWelcome to {{unit}}. We hope that you settle in well.\n\n"
            "If you have a question or something needs repairing, please let us know."
        ),
        _("Dear {{name}}, welcome to {{unit}}. Let us know if you need anything."),
    ),
}


def find_translatable_text(text: str, language: str) -> StrOrPromise:
    """Return the lazily translated default text that equals `text` in `language`, or else `text`."""
    with translation.override(language):
        for template in DEFAULT_TEMPLATES.values():
            for default_text in (template.subject, template.body, template.sms_body):
                if str(default_text) == text:
                    return default_text
    return text
