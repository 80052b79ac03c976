import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.models import Unit
from lintel.properties.services.units import build_unit
from lintel.properties.tests.factories import PropertyFactory, UnitFactory


@pytest.fixture
def property(portfolio, clock):
    """The clock starts on 1 January 2027."""
    clock.move_to("2027-01-01T12:00Z")
    portfolio.update_fields(type="association")
    return PropertyFactory(portfolio=portfolio)


@pytest.fixture
def unit(property):
    tenant, owner = (
        MembershipFactory(portfolio=property.portfolio, role=role) for role in ("tenant", "unit_owner")
    )
    return UnitFactory(property=property, label="1A", area_sqm=60, tenant_member=tenant, owner_member=owner)


@pytest.fixture
def units(property):
    """80 units of 60 m², then 40 of 90 m²."""
    return Unit.objects.bulk_create(
        build_unit(property, label=str(index + 1), area_sqm=60 if index < 80 else 90) for index in range(120)
    )
