from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceStatus
from lintel.billing.models import Invoice
from lintel.core.bulk import insert_instances
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.messaging import texts
from lintel.messaging.choices import AudienceType, ReminderKind, TemplateChannel
from lintel.messaging.models import Announcement, InvoiceReminder, ReminderRule
from lintel.messaging.selectors.audiences import PAYER_PATH, find_remindable_invoices
from lintel.messaging.selectors.recipients import load_recipients
from lintel.messaging.selectors.settings import list_default_channels, list_reminder_rules, list_templates
from lintel.messaging.services.announcements import queue_announcement
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.roles import Permission
from lintel.portfolios.services import lock_portfolio
from lintel.properties.models import Property

DAYTIME_START = time(9)
DAYTIME_END = time(19)
LATE_KINDS = (ReminderKind.AFTER_DUE, ReminderKind.SECOND_NOTICE)


class InvoiceRow(NamedTuple):
    id: UUID
    payer_id: UUID
    property_id: UUID


@transaction.atomic
def send_automatic_reminders(portfolio_id: UUID) -> None:
    """Queue the reminders of the present local day. Those of a missed day are never sent."""
    # Concurrent runs would both find an invoice without a reminder for today.
    portfolio = lock_portfolio(portfolio_id)
    rules = [rule for rule in list_reminder_rules(portfolio_id) if rule.is_enabled]
    properties = Property.objects.filter(portfolio=portfolio, archived_at=None)
    for time_zone in properties.values_list("time_zone", flat=True).distinct():
        local_time = timezone.localtime(timezone=ZoneInfo(time_zone))
        if not DAYTIME_START <= local_time.time() < DAYTIME_END:
            continue
        today = local_time.date()
        invoices = (
            find_remindable_invoices(portfolio_id)
            .filter(property__in=properties.filter(time_zone=time_zone))
            .exclude(reminders__date=today)
        )
        for rule, rows in _group_invoices_by_rule(invoices, rules, today).items():
            reminder = _build_reminder(portfolio, rule.kind, rule.channels)
            reminder.expires_at = datetime.combine(today, DAYTIME_END, local_time.tzinfo)
            _queue_reminder(reminder, rows, today)


@transaction.atomic
def send_invoice_reminder(actor: Membership, invoice: Invoice, channels: Sequence[str] = ()) -> Announcement:
    """Remind the payer of `invoice` of all their overdue invoices that `actor` may view."""
    if not actor.has_permission(Permission.VIEW_BILLING):
        raise AccessDeniedError
    portfolio = lock_portfolio(actor.portfolio_id)
    payer = invoice.billing_account.payer_member
    today = invoice.property.get_today()
    if invoice.status != InvoiceStatus.OVERDUE:
        raise InvalidInputError(None, "not_overdue", _("This invoice is not overdue."))
    if payer is None or payer.removed_at:
        raise InvalidInputError(None, "no_recipients", _("There is nobody to send this to."))
    if invoice.reminders.filter(date=today).exists():
        raise InvalidInputError(None, "already_reminded", _("A reminder was already sent today."))
    invoices = find_remindable_invoices(portfolio.id).filter_by_membership(actor)
    if not invoices.filter(id=invoice.id).exists():
        message = _("{name} has reported a payment. Confirm or decline it first.")
        raise InvalidInputError(None, "payment_reported", message.format(name=payer.display_name))

    reminder = _build_reminder(portfolio, ReminderKind.AFTER_DUE, channels or list_default_channels())
    reminder.sender = actor
    reminder.target_name = payer.display_name
    overdue_invoices = invoices.filter(billing_account__payer_member=payer, status=InvoiceStatus.OVERDUE)
    _queue_reminder(reminder, _list_invoice_rows(overdue_invoices.exclude(reminders__date=today)), today)
    [recipient] = load_recipients(reminder, [payer.id])
    if all(recipient.find_skip_reason(channel) for channel in reminder.channels):
        message = _("{name} cannot be reached this way. Choose another, or check their contact details.")
        raise InvalidInputError("channels", "unreachable", message.format(name=payer.display_name))
    record_activity(
        actor,
        texts.REMINDER_SENT.bind_parameters(name=payer.display_name),
        RecordReference(RecordType.INVOICE, invoice.id),
        invoice.property.get_audience(Permission.VIEW_BILLING),
    )
    return reminder


def _list_invoice_rows(invoices: QuerySet[Invoice]) -> list[InvoiceRow]:
    return [InvoiceRow(*row) for row in invoices.values_list("id", PAYER_PATH, "property_id")]


def _group_invoices_by_rule(
    invoices: QuerySet[Invoice], rules: Sequence[ReminderRule], today: date
) -> dict[ReminderRule, list[InvoiceRow]]:
    """Put all matching invoices of a payer under the last of `rules` that matches any of them.

    A rule in LATE_KINDS also covers the payer's other invoices that are past their due date.
    """
    rules_by_payer = {}
    rows = set()
    for rule in rules:
        day_offset = -rule.day_count if rule.kind in LATE_KINDS else rule.day_count
        for row in _list_invoice_rows(invoices.filter(expected_date=today + timedelta(days=day_offset))):
            rules_by_payer[row.payer_id] = rule
            rows.add(row)
    late_payer_ids = [payer_id for payer_id, rule in rules_by_payer.items() if rule.kind in LATE_KINDS]
    late_invoices = invoices.filter(billing_account__payer_member__in=late_payer_ids, expected_date__lt=today)
    rows.update(_list_invoice_rows(late_invoices))

    rows_by_rule = defaultdict(list)
    for row in rows:
        rows_by_rule[rules_by_payer[row.payer_id]].append(row)
    return rows_by_rule


def _build_reminder(portfolio: Portfolio, kind: str, channels: Sequence[str]) -> Announcement:
    with translation.override(portfolio.language):
        templates = {row.channel: row for row in list_templates(portfolio.id) if row.default_key == kind}
    return Announcement(
        portfolio=portfolio,
        reminder_kind=kind,
        audience=AudienceType.ARREARS,
        channels=list(channels),
        subject=templates[TemplateChannel.EMAIL].subject,
        body=templates[TemplateChannel.EMAIL].body,
        sms_body=templates[TemplateChannel.SMS].body,
        language=portfolio.language,
    )


def _queue_reminder(reminder: Announcement, rows: Sequence[InvoiceRow], today: date) -> None:
    reminder.property_ids = list({row.property_id for row in rows})
    queue_announcement(reminder, {row.payer_id for row in rows})
    insert_instances([InvoiceReminder(announcement=reminder, invoice_id=row.id, date=today) for row in rows])
