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
