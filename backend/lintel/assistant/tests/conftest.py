import pytest

from lintel.assistant.tests.factories import create_rented_unit, send_question
from lintel.properties.tests.factories import PropertyFactory


@pytest.fixture
def unit(portfolio, clock):
    """Mill Court 3B, of 50 m², let to Nadia Karim. The clock starts on 10 July 2027."""
    clock.move_to("2027-07-10T12:00Z")
    return create_rented_unit(PropertyFactory(portfolio=portfolio), "3B", "Nadia Karim", area_sqm=50)


@pytest.fixture
def other_unit(unit):
    """Quay House S2, of 60 m², let to Peter Novak."""
    property = PropertyFactory(portfolio=unit.portfolio, name="Quay House")
    return create_rented_unit(property, "S2", "Peter Novak", area_sqm=60)


@pytest.fixture
def ask_question(owner_client):
    return lambda text: send_question(owner_client, text)
