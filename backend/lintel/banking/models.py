from typing import Self, TypeVar
from uuid import UUID

from django.db import models
from django.db.models import Q

from lintel.banking.choices import BankLineGroup, BankLineStatus, MatchReason, ReviewReason, StatementFormat
from lintel.banking.matching.references import find_references
from lintel.billing.models import Payment
from lintel.core.models import BaseModel, MoneyField, RecordType
from lintel.core.records import RecordReference
from lintel.core.search import build_search_index
from lintel.core.tabular.jobs import ImportJob
from lintel.ledger.models import Expense
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission

ModelT = TypeVar("ModelT", bound=models.Model)


class BankQuerySet(PortfolioQuerySet[ModelT]):
    """A statement covers every property, so a member who is limited to some sees none of it."""

    def filter_for_limited_member(self, membership: Membership) -> Self:
        return self.none()


class BankImportQuerySet(BankQuerySet["BankImport"]):
    pass


class BankImport(PortfolioModel, ImportJob):
    """One imported statement. `total_count` counts its new lines."""

    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    format = models.CharField(choices=StatementFormat)
    # The columns from which the lines' texts were read. Lines are comparable only if these are equal.
    text_columns = models.JSONField(default=list)
    duplicate_count = models.PositiveIntegerField()
    has_balance_mismatch = models.BooleanField()

    objects = BankImportQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="bank_import_list", fields=["portfolio", "id"])]

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.BANK_IMPORT, self.id)

    def get_audience(self) -> Audience:
        return Audience(self.portfolio_id, Permission.MANAGE_FINANCES)


class BankLineQuerySet(BankQuerySet["BankLine"]):
    def filter_by_group(self, portfolio_id: UUID, group: str) -> Self:
        if group == BankLineGroup.IGNORED:
            return self.filter(status=BankLineStatus.IGNORED)
        # Reversals are few, so listing their lines first keeps the page query on its index.
        matches = BankMatch.objects.filter(
            payment__portfolio_id=portfolio_id, payment__reversal_date__isnull=False
        )
        booked_lines = BankLine.objects.filter(
            portfolio_id=portfolio_id, status=BankLineStatus.BOOKED, expense__reversal_date__isnull=False
        )
        is_reversed = Q(
            id__in=list(matches.values_list("line_id", flat=True).union(booked_lines.values_list("id")))
        )
        if group == BankLineGroup.TO_REVIEW:
            return self.filter(Q(status=BankLineStatus.UNMATCHED) | is_reversed)
        return self.filter(~is_reversed, status__in=[BankLineStatus.MATCHED, BankLineStatus.BOOKED])


class BankLine(PortfolioModel):
    """One stored Transaction. The row lock of `bank_import` serialises every write to it."""

    bank_import = models.ForeignKey(BankImport, models.PROTECT, related_name="lines", db_index=False)
    date = models.DateField()
    # Positive for money received.
    amount = MoneyField()
    currency = models.CharField(max_length=3)
    description = models.TextField(blank=True)
    counterparty_name = models.TextField(blank=True)
    transaction_identifier = models.TextField(blank=True)
    account_identifier = models.TextField(blank=True)
    is_reversal = models.BooleanField(default=False)
    search_text = models.TextField()

    status = models.CharField(choices=BankLineStatus)
    # Blank unless the line was posted automatically.
    match_reason = models.CharField(choices=MatchReason, blank=True)
    review_reason = models.CharField(choices=ReviewReason, blank=True)
    # {"account", "reason"} for each suggested billing account, the likeliest first.
    suggestions = models.JSONField(default=list)
    expense = models.OneToOneField(Expense, models.PROTECT, null=True, related_name="bank_line")

    objects = BankLineQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="bank_line_amount_not_zero", condition=~Q(amount=0)),
            models.CheckConstraint(
                name="only_booked_line_has_expense", condition=Q(status="booked") ^ Q(expense=None)
            ),
        ]
        indexes = [
            models.Index(name="bank_line_list", fields=["portfolio", "date", "id"]),
            models.Index(name="bank_line_status_list", fields=["portfolio", "status", "date", "id"]),
            models.Index(name="bank_line_import_list", fields=["bank_import", "status", "date", "id"]),
            build_search_index("bank_line_search"),
        ]

    def find_references(self) -> frozenset[str]:
        # OFX cuts a long text between the name and the memo.
        return find_references(f"{self.counterparty_name} {self.description}")


class BankMatch(BaseModel):
    """A payment that accounts for a bank line, or for one part of a split line."""

    line = models.ForeignKey(BankLine, models.PROTECT, related_name="matches")
    payment = models.OneToOneField(Payment, models.PROTECT, related_name="bank_match")
    # Whether the payment was recorded before the match. Undoing the match then leaves it in place.
    is_linked = models.BooleanField(default=False)
