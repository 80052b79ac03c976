from django.db import models
from django.utils.translation import gettext_lazy as _


class PayerRole(models.TextChoices):
    TENANT = "tenant"
    OWNER = "owner"


class ChargeKind(models.TextChoices):
    """The invoice kinds that a schedule can bill."""

    RENT = "rent"
    SERVICE = "service"
    SINKING = "sinking"
    UTILITY = "utility"
    OTHER = "other"


class ChargeFrequency(models.TextChoices):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"
    ONCE = "once"


class LateFeeType(models.TextChoices):
    FLAT = "flat"
    PERCENT = "percent"


class InvoiceKind(models.TextChoices):
    RENT = "rent", _("Rent")
    SERVICE = "service", _("Service charge")
    SINKING = "sinking", _("Sinking fund")
    UTILITY = "utility", _("Utilities")
    OTHER = "other", _("Other charge")
    DEPOSIT = "deposit", _("Deposit")
    STAGE = "stage", _("Stage payment")
    OPENING_ARREARS = "opening_arrears", _("Earlier arrears")


class InvoiceStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    DUE = "due"
    PARTIAL = "partial"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


class InvoiceStatusFilter(models.TextChoices):
    SCHEDULED = "scheduled"
    DUE = "due"
    PARTIAL = "partial"  # Includes part-paid overdue invoices.
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"
    UNPAID = "unpaid"  # Anything is outstanding.
    UPCOMING = "upcoming"  # Unpaid, and not due yet.
    OPEN = "open"  # Unpaid, and due or overdue.
    IN_GRACE = "in_grace"  # Open, and not overdue yet.


class InvoiceOrdering(models.TextChoices):
    OLDEST_DUE_FIRST = "oldest_due_first"
    NEWEST_DUE_FIRST = "newest_due_first"


class VoidCause(models.TextChoices):
    MANUAL = "manual", _("The invoice was cancelled.")
    SCHEDULE_CHANGE = "schedule_change", _("The charge was changed or ended.")
    ARCHIVE = "archive", _("The property was archived.")


class PaymentKind(models.TextChoices):
    """Declared in the order in which otherwise equal payments are allocated."""

    MONEY = "money", _("Payment")
    APPLIED_DEPOSIT = "applied_deposit", _("Paid from the deposit")
    OPENING_CREDIT = "opening_credit", _("Earlier credit")
    WRITE_OFF = "write_off", _("Written off")


class PaymentMethod(models.TextChoices):
    BANK = "bank", _("Bank transfer")
    CASH = "cash", _("Cash")
    CARD = "card", _("Card")
    OTHER = "other", _("Other")


class MovementType(models.TextChoices):
    """Declared in the order in which one day's movements appear on a statement."""

    INVOICE = "invoice"
    LATE_FEE = "late_fee"
    ADJUSTMENT = "adjustment"
    PAYMENT = "payment"
    REVERSAL = "reversal"
    REFUND = "refund"
