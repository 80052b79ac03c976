from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.billing import texts
from lintel.billing.models import BillingAccount, Payment, PaymentReport
from lintel.billing.models.payment_reports import PaymentReportStatus
from lintel.billing.selectors.payment_reports import list_matching_payments
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.locks import lock_account
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.validation import validate_transfer
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.documents.models import Media
from lintel.documents.services.media import attach_media
from lintel.notifications.models import NotificationType
from lintel.notifications.services import notify_members
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.portfolios.selectors import list_audience_members

ACTIVITY_TEXTS: dict[str, TextTemplate] = {
    PaymentReportStatus.PENDING: texts.PAYMENT_REPORTED,
    PaymentReportStatus.CONFIRMED: texts.REPORT_CONFIRMED,
    PaymentReportStatus.DECLINED: texts.REPORT_DECLINED,
    PaymentReportStatus.WITHDRAWN: texts.REPORT_WITHDRAWN,
}


@transaction.atomic
def report_payment(
    actor: Membership,
    *,
    billing_account: BillingAccount,
    amount: Decimal,
    date: date,
    method: str,
    reference: str = "",
    proof: Media | None = None,
) -> PaymentReport:
    account = lock_account(billing_account.id)
    validate_transfer(account, amount, date)
    if proof:
        attach_media([proof], account.get_audience(), "proof")
    report = PaymentReport.objects.create(
        amount=amount,
        date=date,
        method=method,
        reference=reference,
        proof=proof,
        **account.get_record_columns(),
    )
    report.billing_account = account
    _alert_staff(report)
    _log_status(actor, report)
    return report


@transaction.atomic
def confirm_payment_report(
    actor: Membership, report: PaymentReport, *, amount: Decimal | None = None, payment: Payment | None = None
) -> None:
    """Record the payment on its reported date, or link `payment` if it is recorded already."""
    _lock_pending_report(report)
    if payment is None:
        draft = PaymentDraft(
            account=report.billing_account,
            amount=amount or report.amount,
            date=report.date,
            method=report.method,
            reference=report.reference,
        )
        [payment] = record_payments(actor, [draft])
    elif not list_matching_payments(report).contains(payment):
        raise InvalidInputError("payment", "other_payment", _("This payment does not match the report."))
    _close_report(actor, report, status=PaymentReportStatus.CONFIRMED, payment=payment)


@transaction.atomic
def decline_payment_report(actor: Membership, report: PaymentReport, *, reason: str) -> None:
    _lock_pending_report(report)
    _close_report(actor, report, status=PaymentReportStatus.DECLINED, decline_reason=reason)
    notify_members(
        filter(None, [report.billing_account.payer_member]),
        NotificationType.PAYMENTS,
        texts.REPORT_DECLINED_TITLE.bind_parameters(amount=Money(report.amount, report.currency)),
        texts.REPORT_DECLINED_DETAIL.bind_parameters(reason=reason),
        RecordReference(RecordType.PAYMENT_REPORT, report.id),
    )


@transaction.atomic
def withdraw_payment_report(actor: Membership, report: PaymentReport) -> None:
    _lock_pending_report(report)
    _close_report(actor, report, status=PaymentReportStatus.WITHDRAWN)


def _lock_pending_report(report: PaymentReport) -> None:
    account = lock_account(report.billing_account_id)
    report.refresh_from_db(fields=["status"])
    report.billing_account = account
    if report.status != PaymentReportStatus.PENDING:
        raise InvalidInputError(None, "already_closed", _("This report has already been dealt with."))


def _close_report(actor: Membership, report: PaymentReport, **values: Any) -> None:
    report.update_fields(closed_by=actor, **values)
    sync_alerts([AlertType.PAYMENT_REPORTED], [report.id], [])
    _log_status(actor, report)


def _alert_staff(report: PaymentReport) -> None:
    account = report.billing_account
    money = Money(report.amount, report.currency)
    record = RecordReference(RecordType.PAYMENT_REPORT, report.id)
    audience = account.property.get_audience(Permission.RECORD_PAYMENTS)
    title = texts.PAYMENT_REPORTED_TITLE.bind_parameters(name=account.get_payer_name())
    detail = texts.AMOUNT_DETAIL.bind_parameters(amount=money, unit=account.get_unit_name())
    alert = build_alert(
        AlertType.PAYMENT_REPORTED,
        AlertSeverity.INFO,
        record,
        audience,
        title=title,
        detail=texts.UNIT_DETAIL.bind_parameters(unit=account.get_unit_name()),
        money=money,
    )
    sync_alerts([AlertType.PAYMENT_REPORTED], [report.id], [alert])
    notify_members(list_audience_members(audience), NotificationType.PAYMENTS, title, detail, record)


def _log_status(actor: Membership, report: PaymentReport) -> None:
    parameters = {"amount": Money(report.amount, report.currency)}
    activity = AccountActivity(report.billing_account, report.id, ACTIVITY_TEXTS[report.status], parameters)
    record_account_activities(actor, RecordType.PAYMENT_REPORT, [activity])
