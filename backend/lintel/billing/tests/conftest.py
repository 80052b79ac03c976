import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory


@pytest.fixture
def tenant(portfolio):
    return MembershipFactory(portfolio=portfolio, display_name="Nadia Karim", email="nadia@example.com")


@pytest.fixture
def unit(portfolio, tenant, clock):
    """Mill Court 3B, let to `tenant`. The clock starts on 1 July 2027."""
    clock.move_to("2027-07-01T12:00Z")
    return UnitFactory(property__portfolio=portfolio, label="3B", tenant_member=tenant)
