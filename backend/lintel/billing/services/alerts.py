from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.billing import texts
from lintel.billing.calculations.statuses import UPCOMING_INTERVAL
from lintel.billing.choices import InvoiceKind, InvoiceStatus, PayerRole
from lintel.billing.models import BillingAccount
from lintel.billing.models.invoice_rows import AnyInvoice
from lintel.billing.services.notifications import PayerMessage, notify_payers
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText


class AlertTypes(NamedTuple):
    upcoming: AlertType
    overdue: AlertType


RENT_ALERTS = AlertTypes(AlertType.RENT_UPCOMING, AlertType.RENT_OVERDUE)
SERVICE_ALERTS = AlertTypes(AlertType.SERVICE_CHARGE_UPCOMING, AlertType.SERVICE_CHARGE_OVERDUE)
STAGE_ALERTS = AlertTypes(AlertType.STAGE_UPCOMING, AlertType.STAGE_OVERDUE)


def needs_alert(invoice: AnyInvoice, today: date) -> bool:
    is_near = invoice.due_date is not None and invoice.due_date <= today + UPCOMING_INTERVAL
    return is_near and invoice.outstanding_amount > 0


def sync_invoice_alerts(invoices: Sequence[AnyInvoice], accounts: Mapping[UUID, BillingAccount]) -> None:
    """Open, update or resolve the alerts of `invoices`, and notify the payers of new ones."""
    if not invoices:
        return
    alerts = []
    for invoice in invoices:
        account = accounts[invoice.billing_account_id]
        if needs_alert(invoice, account.property.get_today()):
            alerts.append(_build_invoice_alert(invoice, account))
    invoices_by_id = {invoice.id: invoice for invoice in invoices}
    new_alerts = sync_alerts([*RENT_ALERTS, *SERVICE_ALERTS, *STAGE_ALERTS], invoices_by_id, alerts)

    # A back-dated schedule opens many alerts at once, so a payer is notified of one for each type.
    notified_invoices = {}
    for alert in new_alerts:
        invoice = invoices_by_id[alert.record_id]
        notified_invoices[invoice.billing_account_id, alert.type] = invoice
    notify_invoice_payers(notified_invoices.values(), accounts)


def notify_invoice_payers(invoices: Iterable[AnyInvoice], accounts: Mapping[UUID, BillingAccount]) -> None:
    notify_payers(
        PayerMessage(
            accounts[invoice.billing_account_id],
            _build_title(invoice),
            Money(invoice.outstanding_amount, invoice.currency),
            RecordReference(RecordType.INVOICE, invoice.id),
        )
        for invoice in invoices
    )


def _build_title(invoice: AnyInvoice) -> StoredText:
    assert invoice.due_date is not None
    template = texts.OVERDUE_TITLE if invoice.status == InvoiceStatus.OVERDUE else texts.UPCOMING_TITLE
    charge_name = texts.get_charge_name(invoice.kind, invoice.description)
    return template.bind_parameters(charge=charge_name, date=invoice.due_date)


def _get_alert_types(invoice: AnyInvoice, account: BillingAccount) -> AlertTypes:
    if account.is_sale:
        return STAGE_ALERTS
    if invoice.kind in (InvoiceKind.SERVICE, InvoiceKind.SINKING):
        return SERVICE_ALERTS
    if invoice.kind == InvoiceKind.RENT or account.payer_role == PayerRole.TENANT:
        return RENT_ALERTS
    return SERVICE_ALERTS


def _build_invoice_alert(invoice: AnyInvoice, account: BillingAccount) -> Alert:
    alert_types = _get_alert_types(invoice, account)
    type, severity = alert_types.upcoming, AlertSeverity.WARN if invoice.is_open else AlertSeverity.INFO
    if invoice.status == InvoiceStatus.OVERDUE:
        type, severity = alert_types.overdue, AlertSeverity.CRITICAL
    detail = texts.UNIT_AND_PAYER_DETAIL if account.payer_member_id else texts.UNIT_DETAIL
    return build_alert(
        type,
        severity,
        RecordReference(RecordType.INVOICE, invoice.id),
        account.get_audience(),
        title=_build_title(invoice),
        detail=detail.bind_parameters(unit=account.get_unit_name(), payer=account.get_payer_name()),
        money=Money(invoice.outstanding_amount, account.currency),
        due_date=invoice.due_date,
        subject_id=account.unit_id,
    )
