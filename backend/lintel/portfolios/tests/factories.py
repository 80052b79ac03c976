import factory

from lintel.core.search import normalize_text
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.roles import ROLE_PRESETS
from lintel.users.tests.factories import UserFactory


class PortfolioFactory(factory.django.DjangoModelFactory):
    name = "Riverside Holdings"
    type = "rental"
    base_currency = "EUR"

    class Meta:
        model = Portfolio


class MembershipFactory(factory.django.DjangoModelFactory):
    portfolio = factory.SubFactory(PortfolioFactory)
    user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Member {index}")
    role = "tenant"
    permissions = factory.LazyAttribute(lambda member: sorted(ROLE_PRESETS[member.role]))
    search_text = factory.LazyAttribute(lambda member: normalize_text(member.display_name))

    class Meta:
        model = Membership
