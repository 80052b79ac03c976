from django.db import models


class SplitMethod(models.TextChoices):
    EQUAL = "equal"
    AREA = "area"
    OWNERSHIP_SHARE = "ownership_share"
    METER = "meter"


class BudgetSplitMethod(models.TextChoices):
    EQUAL = "equal"
    AREA = "area"
    OWNERSHIP_SHARE = "ownership_share"


class BudgetFrequency(models.TextChoices):
    MONTHLY = "monthly", "12 instalments"
    QUARTERLY = "quarterly", "4 instalments"
    YEARLY = "yearly", "1 instalment"


INTERVAL_MONTHS: dict[str, int] = {
    BudgetFrequency.MONTHLY: 1,
    BudgetFrequency.QUARTERLY: 3,
    BudgetFrequency.YEARLY: 12,
}
