from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from lintel.assistant.choices import AssistantRole
from lintel.core.models import MoneyField
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property
from lintel.users.models import User


class AssistantMessageQuerySet(PortfolioQuerySet["AssistantMessage"]):
    def filter_by_author(self, membership: Membership) -> Self:
        return self.filter(portfolio_id=membership.portfolio_id, user=membership.user_id)

    def filter_by_membership(self, membership: Membership) -> Self:
        """Keep the user's own messages, except those written with access that `membership` lacks."""
        messages = self.filter_by_author(membership).filter(permissions__contained_by=membership.permissions)
        if membership.is_property_limited:
            return messages.filter(property_ids__contained_by=list(membership.permitted_property_ids))
        return messages


class AssistantMessage(PortfolioModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    role = models.CharField(choices=AssistantRole)
    text = models.TextField()
    # The fields of AssistantContentSerializer.
    content = models.JSONField(encoder=DjangoJSONEncoder)
    # The encoded Query that a follow-up continues.
    query = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    # One encoded Query for each label in `content["choices"]`.
    choice_queries = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    # The author's access at the time. `property_ids` is null for access to every property.
    permissions = ArrayField(models.CharField())
    property_ids = ArrayField(models.UUIDField(), null=True)

    objects = AssistantMessageQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="assistant_message_list", fields=["user", "portfolio", "id"])]


class MarketRentQuerySet(PortfolioQuerySet["MarketRent"]):
    pass


class MarketRent(PortfolioModel):
    """The market rent that a member has entered for one property."""

    property = models.OneToOneField(Property, models.CASCADE, related_name="market_rent")
    # Per square metre and month.
    amount = MoneyField()
    currency = models.CharField(max_length=3)
    date = models.DateField()

    objects = MarketRentQuerySet.as_manager()

    class Meta:
        constraints = [models.CheckConstraint(name="market_rent_positive", condition=models.Q(amount__gt=0))]
        indexes = [models.Index(name="market_rent_list", fields=["portfolio", "id"])]
