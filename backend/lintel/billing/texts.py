from django.utils.translation import gettext_lazy as _

from lintel.billing.choices import InvoiceKind
from lintel.core.stored_text import StoredText, define_text

SCHEDULE_CREATED = define_text("schedule.created", _("{actor} added a charge to {unit}: {charge}, {amount}"))
SCHEDULE_CHANGED = define_text(
    "schedule.changed", _("{actor} changed a charge of {unit} from {date}: {charge}, {amount}")
)
SCHEDULE_ENDED = define_text("schedule.ended", _("{actor} set a charge of {unit} to end on {date}: {charge}"))
SCHEDULE_EXTENDED = define_text(
    "schedule.extended", _("{actor} removed the end date of a charge of {unit}: {charge}")
)
INVOICE_CREATED = define_text("invoice.created", _("{actor} billed {amount} to {unit} on invoice {number}"))
INVOICE_ISSUED = define_text("invoice.issued", _("{actor} issued invoice {number} for {amount} to {unit}"))
INVOICE_VOIDED = define_text("invoice.voided", _("{actor} voided invoice {number} of {unit}: {reason}"))
INVOICE_ADJUSTED = define_text(
    "invoice.adjusted", _("{actor} adjusted invoice {number} of {unit} by {amount}: {reason}")
)
FEE_WAIVED = define_text("invoice.fee_waived", _("{actor} waived the late fee on invoice {number} of {unit}"))
INVOICE_EMAILED = define_text("invoice.emailed", _("{actor} e-mailed invoice {number} of {unit} to {email}"))
PAYMENT_RECORDED = define_text("payment.recorded", _("{actor} recorded a payment of {amount} for {unit}"))
DEPOSIT_APPLIED = define_text("payment.deposit_applied", _("{actor} used {amount} of the deposit of {unit}"))
OPENING_CREDIT_ENTERED = define_text(
    "payment.opening_credit", _("{actor} entered {amount} of earlier credit for {unit}")
)
DEBT_WRITTEN_OFF = define_text("payment.written_off", _("{actor} wrote off {amount} for {unit}"))
PAYMENT_REVERSED = define_text(
    "payment.reversed", _("{actor} reversed a payment of {amount} for {unit}: {reason}")
)
RECEIPT_EMAILED = define_text("payment.emailed", _("{actor} e-mailed receipt {number} of {unit} to {email}"))
CREDIT_REFUNDED = define_text("refund.credit", _("{actor} refunded {amount} for {unit}"))
DEPOSIT_REFUNDED = define_text("refund.deposit", _("{actor} refunded {amount} of the deposit of {unit}"))
OPENING_DEPOSIT_ENTERED = define_text(
    "deposit.opening", _("{actor} entered a deposit of {amount} already held for {unit}")
)
PAYER_CHANGE_PLANNED = define_text(
    "unit.payer_change_planned", _("{actor} planned a change of tenant or owner at {unit} for {date}")
)
PAYER_CHANGE_CANCELLED = define_text(
    "unit.payer_change_cancelled", _("{actor} cancelled the change of tenant or owner at {unit} on {date}")
)

UPCOMING_TITLE = define_text("billing.upcoming", _("{charge}: due {date}"))
OVERDUE_TITLE = define_text("billing.overdue", _("{charge}: overdue"))
UNIT_DETAIL = define_text("billing.unit", "{unit}")
UNIT_AND_PAYER_DETAIL = define_text("billing.unit_and_payer", "{unit} · {payer}")
AMOUNT_DETAIL = define_text("billing.amount", _("{amount} for {unit}"))
PAYMENT_RECEIVED_TITLE = define_text("billing.payment_received", _("Payment received"))
PAYMENT_REVERSED_TITLE = define_text("billing.payment_reversed", _("A payment was reversed"))
REFUND_TITLE = define_text("billing.refund", _("You have been refunded"))

_KIND_NAMES = {kind.value: define_text(f"billing.kind.{kind.value}", kind.label) for kind in InvoiceKind}


def get_charge_name(kind: str, description: str) -> str | StoredText:
    return description or _KIND_NAMES[kind].bind_parameters()


PAYMENT_REPORTED = define_text("payment_report.created", _("{actor} reported paying {amount} for {unit}"))
REPORT_CONFIRMED = define_text(
    "payment_report.confirmed", _("{actor} confirmed the reported {amount} for {unit}")
)
REPORT_DECLINED = define_text(
    "payment_report.declined", _("{actor} declined the reported {amount} for {unit}")
)
REPORT_WITHDRAWN = define_text(
    "payment_report.withdrawn", _("{actor} withdrew the reported {amount} for {unit}")
)
PAYMENT_REPORTED_TITLE = define_text("payment_report.title", _("{name} reported a payment"))
REPORT_DECLINED_TITLE = define_text(
    "payment_report.declined_title", _("Your payment of {amount} was not confirmed")
)
REPORT_DECLINED_DETAIL = define_text("payment_report.declined_detail", _("Reason: {reason}"))
