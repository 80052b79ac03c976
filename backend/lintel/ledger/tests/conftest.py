import pytest

from lintel.properties.tests.factories import PropertyFactory


@pytest.fixture
def property(portfolio, clock):
    """Mill Court, in EUR. The clock starts on 1 July 2027."""
    clock.move_to("2027-07-01T12:00Z")
    return PropertyFactory(portfolio=portfolio)
