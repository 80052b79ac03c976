import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory


@pytest.fixture
def rented_unit(portfolio, clock):
    """Mill Court 3B, let to Nadia Karim. The clock starts on 1 July 2027."""
    clock.move_to("2027-07-01T12:00Z")
    tenant = MembershipFactory(portfolio=portfolio, display_name="Nadia Karim")
    return UnitFactory(property__portfolio=portfolio, label="3B", tenant_member=tenant)
