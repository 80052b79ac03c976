from django.db import models
from django.utils.translation import gettext_lazy as _


class ExpenseCategory(models.TextChoices):
    MAINTENANCE = "maintenance", _("Repairs and maintenance")
    UTILITIES = "utilities", _("Utilities")
    CLEANING = "cleaning", _("Cleaning and grounds")
    INSURANCE = "insurance", _("Insurance")
    PROPERTY_TAX = "property_tax", _("Property tax")
    MANAGEMENT = "management", _("Management fees")
    LOAN_INTEREST = "loan_interest", _("Loan interest")
    PROFESSIONAL_FEES = "professional_fees", _("Legal and accounting")
    BANK_FEES = "bank_fees", _("Bank fees")
    OTHER = "other", _("Other expenses")

    FACILITIES = "facilities", _("Parking and facilities")
    INTEREST_EARNED = "interest_earned", _("Interest earned")
    INSURANCE_CLAIM = "insurance_claim", _("Insurance claims")
    OTHER_INCOME = "other_income", _("Other income")


INCOME_CATEGORIES = frozenset(
    {
        ExpenseCategory.FACILITIES,
        ExpenseCategory.INTEREST_EARNED,
        ExpenseCategory.INSURANCE_CLAIM,
        ExpenseCategory.OTHER_INCOME,
    }
)


class ExpenseFrequency(models.TextChoices):
    # The API schema tells this enum apart from RentFrequency by its labels.
    MONTHLY = "monthly", "Every month"
    QUARTERLY = "quarterly", "Every quarter"
    YEARLY = "yearly", "Every year"
