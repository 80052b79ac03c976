from typing import ClassVar, Self, TypeVar

from django.db import models
from django.db.models import F, Q

from lintel.billing.choices import PayerRole
from lintel.core.models import BaseModel, MoneyField
from lintel.core.money import ZERO
from lintel.core.search import build_search_index
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, Portfolio, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit

ModelT = TypeVar("ModelT", bound=models.Model)


class PayerQuerySet(PortfolioQuerySet[ModelT]):
    """Rows that their payer may read, also after moving out."""

    payer_path: ClassVar[str] = "billing_account__payer_member"

    def filter_for_resident(self, membership: Membership) -> Self:
        return self.filter(**{self.payer_path: membership})

    def annotate_names(self) -> Self:
        """Add the current names that a list row shows, and the property's time zone."""
        return self.annotate(
            unit_label=F("unit__label"),
            property_name=F("property__name"),
            time_zone=F("property__time_zone"),
            payer_name=F(f"{self.payer_path}__display_name"),
        )

    def annotate_payer_email(self) -> Self:
        return self.annotate(payer_email=F(f"{self.payer_path}__email"))


class BillingAccountQuerySet(PayerQuerySet["BillingAccount"]):
    payer_path = "payer_member"

    def filter_overdue(self) -> Self:
        # The first condition follows from the second, and selects the partial index.
        return self.filter(balance_due__gt=0, overdue_amount__gt=0)

    def select_parties(self) -> Self:
        return self.select_related("portfolio", "property", "unit", "payer_member")


class BillingAccount(PortfolioModel):
    """The money of one payer on one unit. Its row lock serialises every write to its records."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="billing_accounts")
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="billing_accounts")
    # Null until a member is assigned to the unit in `payer_role`.
    payer_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="billing_accounts")
    payer_role = models.CharField(choices=PayerRole)
    # A sale's account holds its stages apart from the buyer's other charges.
    is_sale = models.BooleanField(default=False)
    currency = models.CharField(max_length=3)
    payment_reference = models.CharField()
    opening_deposit_amount = MoneyField(default=ZERO)
    has_refunds = models.BooleanField(default=False)
    search_text = models.TextField()

    # Settlement derives the remaining columns.
    balance_due = MoneyField(default=ZERO)
    overdue_amount = MoneyField(default=ZERO)
    oldest_due_date = models.DateField(null=True)
    credit_amount = MoneyField(default=ZERO)
    refund_debt = MoneyField(default=ZERO)
    deposit_amount = MoneyField(default=ZERO)
    reallocation_date = models.DateField(null=True)

    objects = BillingAccountQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="payment_reference_unique", fields=["payment_reference"]),
            models.UniqueConstraint(
                name="one_unassigned_account_per_role",
                fields=["unit", "payer_role"],
                condition=Q(payer_member=None),
            ),
            models.CheckConstraint(
                name="account_amounts_not_negative",
                condition=Q(
                    balance_due__gte=0, credit_amount__gte=0, refund_debt__gte=0, deposit_amount__gte=0
                ),
            ),
        ]
        indexes = [
            models.Index(name="account_list", fields=["portfolio", "search_text", "id"]),
            models.Index(
                name="account_owing_list",
                fields=["portfolio", "search_text", "id"],
                condition=Q(balance_due__gt=0),
            ),
            models.Index(name="account_overdue", fields=["property"], condition=Q(overdue_amount__gt=0)),
            build_search_index("account_search"),
        ]

    def get_audience(self) -> Audience:
        return self.property.get_audience(Permission.VIEW_BILLING, self.payer_member_id)

    def get_unit_name(self) -> str:
        return f"{self.property.name} {self.unit.label}"

    def get_payer_name(self) -> str:
        return self.payer_member.display_name if self.payer_member else ""

    def get_language(self) -> str:
        return self.payer_member.get_language() if self.payer_member else self.portfolio.language

    def get_parties(self) -> dict[str, str]:
        """Return the names that an invoice or receipt freezes when it is issued."""
        return {
            "issuer_name": self.portfolio.name,
            "payer_name": self.get_payer_name(),
            "property_name": self.property.name,
            "property_address": self.property.address_text,
            "unit_label": self.unit.label,
        }

    def get_record_columns(self) -> dict[str, object]:
        """Return the keyword arguments that put an AccountRecord on this account."""
        return {
            "portfolio_id": self.portfolio_id,
            "property_id": self.property_id,
            "unit_id": self.unit_id,
            "billing_account_id": self.id,
            "currency": self.currency,
        }


class AccountRecord(BaseModel):
    """A row of one billing account.

    It repeats the account's immutable keys so that lists can index them. The account's own constraints
    cover those keys, which saves three foreign key checks for every inserted row.
    """

    billing_account = models.ForeignKey(BillingAccount, models.PROTECT)
    portfolio = models.ForeignKey(
        Portfolio, models.PROTECT, related_name="+", db_index=False, db_constraint=False
    )
    property = models.ForeignKey(Property, models.PROTECT, db_constraint=False)
    unit = models.ForeignKey(Unit, models.PROTECT, db_constraint=False)
    currency = models.CharField(max_length=3)

    class Meta:
        abstract = True
