import factory

from lintel.core.search import build_sort_text, normalize_text
from lintel.portfolios.tests.factories import MembershipFactory, PortfolioFactory
from lintel.properties.models import Property, PropertyAccess, Unit


class PropertyFactory(factory.django.DjangoModelFactory):
    portfolio = factory.SubFactory(PortfolioFactory)
    name = "Mill Court"
    kind = "residential"
    currency = "EUR"
    time_zone = "UTC"
    search_text = factory.LazyAttribute(lambda property: normalize_text(property.name))

    class Meta:
        model = Property


class UnitFactory(factory.django.DjangoModelFactory):
    """Pass `property`, or `property__portfolio` for a unit in a new property."""

    property = factory.SubFactory(PropertyFactory)
    portfolio = factory.SelfAttribute("property.portfolio")
    label = factory.Sequence(lambda index: f"{index}A")
    sort_text = factory.LazyAttribute(lambda unit: build_sort_text(unit.label))
    search_text = factory.LazyAttribute(lambda unit: normalize_text(unit.property.name, unit.label))

    class Meta:
        model = Unit


def create_limited_member(property, role="staff", **fields):
    member = MembershipFactory(portfolio=property.portfolio, role=role, is_property_limited=True, **fields)
    PropertyAccess.objects.create(membership=member, property=property)
    return member
