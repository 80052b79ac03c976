from django.db import models


class AssistantRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class AssistantActionType(models.TextChoices):
    """The screen or sheet that an action opens. No action changes data."""

    COMPOSE_REMINDER = "compose_reminder"
    OPEN_COLLECTIONS = "open_collections"
    OPEN_PROFIT_AND_LOSS = "open_profit_and_loss"
    SHARE_REPORT = "share_report"
    EDIT_MARKET_RENT = "edit_market_rent"
    EDIT_PROPERTY = "edit_property"


class AssistantChartType(models.TextChoices):
    GROUPED_BARS = "grouped_bars"
    STACKED_BARS = "stacked_bars"
    # One bar, divided among series of one value each.
    PROPORTIONS = "proportions"


class AssistantChartColor(models.TextChoices):
    PRIMARY = "primary"
    PAID = "paid"
    DUE = "due"
    OVERDUE = "overdue"
    FORECAST = "forecast"
