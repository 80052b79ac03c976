import pytest

from lintel.billing.tests.conftest import tenant, unit  # noqa: F401
from lintel.billing.tests.factories import create_invoice


@pytest.fixture
def account(unit):  # noqa: F811
    """The account of Mill Court 3B, which owes 1,000 due today, 1 July 2027."""
    return create_invoice(unit).billing_account
