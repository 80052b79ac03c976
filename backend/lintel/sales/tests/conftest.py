from datetime import date

import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from lintel.sales.services.milestones import create_milestone
from lintel.sales.tests.factories import create_sale


@pytest.fixture
def buyer(portfolio):
    return MembershipFactory(portfolio=portfolio, role="unit_owner", display_name="Leila Haddad")


@pytest.fixture
def unit(portfolio, clock):
    """The clock starts on 1 July 2027."""
    clock.move_to("2027-07-01T12:00Z")
    return UnitFactory(property__portfolio=portfolio, label="1204")


@pytest.fixture
def milestone(owner, unit):
    return create_milestone(owner, property=unit.property, name="Roof", expected_date=date(2027, 9, 1))


@pytest.fixture
def plan(owner, unit, buyer, milestone):
    return create_sale(owner, unit, buyer, milestone)
