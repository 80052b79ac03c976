import pytest
from django.utils import timezone

from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client

pytest.register_assert_rewrite("lintel.billing.tests.account_machines")


@pytest.fixture
def clock(time_machine):
    """The system clock, which a test changes with `move_to` and `shift`."""
    time_machine.move_to(timezone.now())
    return time_machine


@pytest.fixture
def owner(db):
    return MembershipFactory(role="owner", display_name="Olivia Owner")


@pytest.fixture
def portfolio(owner):
    return owner.portfolio


@pytest.fixture
def owner_client(owner):
    return create_api_client(owner)
