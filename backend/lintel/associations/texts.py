from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

BUDGET_CREATED = define_text("budget.created", _("{actor} set a budget of {amount} for {name}"))
BUDGET_ENDED = define_text("budget.ended", _("{actor} ended the budget of {name} on {date}"))
COST_ALLOCATED = define_text(
    "cost_allocation.created", _("{actor} split {amount} for {description} at {name}")
)
ALLOCATION_CANCELLED = define_text(
    "cost_allocation.cancelled", _("{actor} cancelled {amount} for {description} at {name}")
)
SHARES_UPDATED = define_text("unit.shares_updated", _("{actor} changed the areas and shares of {name}"))
FUND_UPDATED = define_text("fund.updated", _("{actor} changed the sinking fund settings of {name}"))
