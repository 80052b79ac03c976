from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Q, Sum

from lintel.associations.models import Budget
from lintel.billing.choices import ChargeKind
from lintel.core.money import ZERO
from lintel.ledger.choices import INCOME_CATEGORIES, ExpenseCategory
from lintel.ledger.funds import build_local_amount
from lintel.ledger.models import LedgerAccount


@dataclass(frozen=True)
class CategorySpending:
    label: str
    amount: Decimal
    currency: str


@dataclass(frozen=True)
class FundActuals:
    currency: str
    budget_amount: Decimal
    collected_amount: Decimal
    categories: list[CategorySpending]

    def get_spent_amount(self) -> Decimal:
        return sum((category.amount for category in self.categories), ZERO)

    def get_remaining_amount(self) -> Decimal:
        return self.budget_amount - self.get_spent_amount()


@dataclass(frozen=True)
class BudgetActuals:
    operating: FundActuals
    sinking: FundActuals
    rate_pending_count: int


def calculate_actuals(budget: Budget) -> BudgetActuals:
    """Total the money that the property received and paid while `budget` ran, levies included."""
    rows = list(
        budget.property.ledger_entries.filter(date__range=(budget.start_date, budget.end_date))
        .annotate(local_amount=build_local_amount(budget.property))
        .values("account", "category")
        .annotate(
            total=Sum("local_amount", default=ZERO), pending_count=Count("id", filter=Q(local_amount=None))
        )
    )
    totals = {(row["account"], row["category"]): row["total"] for row in rows}

    def list_spending(account: LedgerAccount, sign: int) -> list[CategorySpending]:
        return [
            CategorySpending(str(category.label), sign * totals[account, category], budget.currency)
            for category in ExpenseCategory
            if category not in INCOME_CATEGORIES and totals.get((account, category))
        ]

    return BudgetActuals(
        operating=FundActuals(
            budget.currency,
            budget.operating_amount,
            totals.get((LedgerAccount.INCOME, ChargeKind.SERVICE), ZERO),
            list_spending(LedgerAccount.EXPENSE, 1),
        ),
        sinking=FundActuals(
            budget.currency,
            budget.sinking_amount,
            totals.get((LedgerAccount.FUND, ChargeKind.SINKING), ZERO),
            list_spending(LedgerAccount.FUND, -1),
        ),
        rate_pending_count=sum(row["pending_count"] for row in rows),
    )
