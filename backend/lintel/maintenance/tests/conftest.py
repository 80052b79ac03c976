from functools import partial

import pytest

from lintel.maintenance.tests import factories
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import create_api_client


@pytest.fixture
def tenant(portfolio):
    return MembershipFactory(portfolio=portfolio, display_name="Nadia Karim", phone="+447700900123")


@pytest.fixture
def vendor(portfolio):
    return MembershipFactory(portfolio=portfolio, role="vendor", display_name="Brook Plumbing")


@pytest.fixture
def other_vendor(portfolio):
    return MembershipFactory(portfolio=portfolio, role="vendor", display_name="City Drains")


@pytest.fixture
def unit(portfolio, tenant):
    return UnitFactory(
        property__portfolio=portfolio, property__address_text="14 Mill Lane", label="3B", tenant_member=tenant
    )


@pytest.fixture
def tenant_client(tenant):
    return create_api_client(tenant)


@pytest.fixture
def vendor_client(vendor):
    return create_api_client(vendor)


@pytest.fixture
def create_order(unit, owner, vendor):
    return partial(factories.create_order, unit, owner, vendor)
