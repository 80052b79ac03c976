from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

VERBATIM = define_text("message.verbatim", "{text}")
ANNOUNCEMENT_SENT = define_text("announcement.sent", _("{actor} sent the message “{subject}”"))
ANNOUNCEMENT_RETRIED = define_text("announcement.retried", _("{actor} retried the message “{subject}”"))
REMINDER_SENT = define_text("reminder.sent", _("{actor} sent a payment reminder to {name}"))
REMINDER_RULE_CHANGED = define_text("reminder.rule_changed", _("{actor} changed the automatic reminders"))
TEMPLATE_SAVED = define_text("template.saved", _("{actor} saved the template “{name}”"))
TEMPLATE_RESET = define_text("template.reset", _("{actor} restored the template “{name}”"))
TEMPLATE_DELETED = define_text("template.deleted", _("{actor} deleted the template “{name}”"))
