from datetime import timedelta

from lintel.billing.tests.factories import create_invoice
from lintel.messaging.models import InboxMessage
from lintel.messaging.services.announcements import send_announcement
from lintel.messaging.services.settings import create_template
from lintel.messaging.tests.factories import ANNOUNCEMENT
from tests.permission_matrix import ALL_ROLES, MANAGERS, Call, Scope, register_case

TEMPLATE = {"name": "Bins", "channel": "sms", "body": "Bins go out tonight."}


@register_case("GET /announcements", MANAGERS)
@register_case("GET /announcements/{pk}", MANAGERS)
def read_announcement(scenario):
    announcement = send_announcement(scenario.owner, **ANNOUNCEMENT, units=[scenario.unit])
    return Call(announcement.id, marker=announcement.id)


@register_case("GET /announcements/{pk}/deliveries", MANAGERS)
@register_case("POST /announcements/{pk}/retry", MANAGERS)
def manage_deliveries(scenario):
    return Call(read_announcement(scenario).pk)


@register_case("POST /announcements", MANAGERS)
@register_case("POST /announcements/preview", MANAGERS)
@register_case("POST /announcements/recipient-count", MANAGERS)
def compose_announcement(scenario):
    return Call(body={**ANNOUNCEMENT, "audience": "units", "units": [scenario.unit.id]})


@register_case("POST /invoices/{pk}/reminder", MANAGERS)
def send_reminder(scenario):
    return Call(create_invoice(scenario.unit, due_date=scenario.property.get_today() - timedelta(days=9)).id)


@register_case("GET /templates", MANAGERS, Scope.PORTFOLIO)
@register_case("GET /templates/{pk}", MANAGERS, Scope.PORTFOLIO)
def read_template(scenario):
    template = create_template(scenario.owner, **TEMPLATE)
    return Call(template.id, marker=template.id)


@register_case("PATCH /templates/{pk}", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("DELETE /templates/{pk}", MANAGERS, Scope.ALL_PROPERTIES)
def change_template(scenario):
    return Call(read_template(scenario).pk, {"body": "Bins go out tomorrow."})


@register_case("POST /templates", MANAGERS, Scope.ALL_PROPERTIES)
def add_template(scenario):
    return Call(body=TEMPLATE, marker=scenario.portfolio.id)


@register_case("POST /templates/preview", MANAGERS)
def preview_template(scenario):
    return Call(body={"unit": scenario.unit.id, "body": "{{name}}"})


@register_case("GET /reminder-rules", MANAGERS, Scope.PORTFOLIO)
def list_rules(scenario):
    return Call(marker=scenario.portfolio.id)


@register_case("POST /reminder-rules", MANAGERS, Scope.ALL_PROPERTIES)
def set_rule(scenario):
    body = {"kind": "on_due", "is_enabled": True, "day_count": 0, "channels": ["email"]}
    return Call(body=body, marker=scenario.portfolio.id)


@register_case("GET /messages", ALL_ROLES, Scope.MEMBER)
@register_case("GET /messages/{pk}", ALL_ROLES, Scope.MEMBER)
def read_message(scenario):
    message = InboxMessage.objects.create(portfolio=scenario.portfolio, member=scenario.member)
    return Call(message.id, marker=message.id)


@register_case("POST /messages/{pk}/read", ALL_ROLES, Scope.MEMBER)
def mark_message_read(scenario):
    return Call(read_message(scenario).pk)


@register_case("GET /messages/unread-count", ALL_ROLES, Scope.NONE)
@register_case("POST /messages/read", ALL_ROLES, Scope.NONE)
def use_own_inbox(scenario):
    return Call()
