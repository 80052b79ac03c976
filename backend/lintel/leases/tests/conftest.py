import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory


@pytest.fixture
def tenant(portfolio):
    return MembershipFactory(portfolio=portfolio, display_name="Nadia Karim")


@pytest.fixture
def next_tenant(portfolio):
    return MembershipFactory(portfolio=portfolio, display_name="Jonas Weber")


@pytest.fixture
def unit(portfolio, clock):
    """The vacant Mill Court 3B. The clock starts on 1 July 2027."""
    clock.move_to("2027-07-01T12:00Z")
    return UnitFactory(property__portfolio=portfolio, label="3B")
