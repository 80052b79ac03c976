import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory


@pytest.fixture
def unit(portfolio):
    tenant = MembershipFactory(portfolio=portfolio, display_name="Nadia Karim")
    return UnitFactory(property__portfolio=portfolio, label="3B", tenant_member=tenant)
