from lintel.billing.models.accounts import BillingAccount
from lintel.billing.models.invoices import Adjustment, Invoice
from lintel.billing.models.number_sequences import NumberSequence
from lintel.billing.models.payer_changes import PayerChange
from lintel.billing.models.payment_reports import PaymentReport
from lintel.billing.models.payments import Allocation, Payment, Refund
from lintel.billing.models.schedules import ChargeSchedule, EarlierTerms

__all__ = [
    "Adjustment",
    "Allocation",
    "BillingAccount",
    "ChargeSchedule",
    "EarlierTerms",
    "Invoice",
    "NumberSequence",
    "PayerChange",
    "Payment",
    "PaymentReport",
    "Refund",
]
