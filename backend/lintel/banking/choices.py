from django.db import models


class StatementFormat(models.TextChoices):
    TABLE = "table"
    CAMT = "camt"
    MT940 = "mt940"
    OFX = "ofx"


class BankLineStatus(models.TextChoices):
    QUEUED = "queued"  # Automatic matching has not reached it yet.
    UNMATCHED = "unmatched"
    MATCHED = "matched"
    BOOKED = "booked"  # As an expense, or as income without an invoice.
    IGNORED = "ignored"
    REVERSED = "reversed"  # Never stored: its payment or expense was reversed elsewhere.


class BankLineGroup(models.TextChoices):
    TO_REVIEW = "to_review"
    RECONCILED = "reconciled"
    IGNORED = "ignored"


class MatchReason(models.TextChoices):
    """Declared in descending order of strength."""

    REFERENCE = "reference"
    SIMILAR_REFERENCE = "similar_reference"
    UNIT_LABEL = "unit_label"
    PAYER_NAME = "payer_name"
    AMOUNT = "amount"


class ReviewReason(models.TextChoices):
    """Why a line that names an account was not posted."""

    SEVERAL_ACCOUNTS = "several_accounts"
    OTHER_CURRENCY = "other_currency"
    FUTURE_DATE = "future_date"
    BEFORE_FIRST_CHARGE = "before_first_charge"
    BANK_REVERSAL = "bank_reversal"
    SIMILAR_PAYMENT = "similar_payment"
    SIMILAR_LINE = "similar_line"
