from lintel.billing.tests.factories import create_invoice
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors


def test_base_currency_changes_while_the_books_are_empty(owner_client, portfolio):
    response = owner_client.patch(f"/portfolios/{portfolio.id}", {"base_currency": "GBP"})

    assert response.json()["base_currency"] == "GBP"


def test_base_currency_locks_with_the_first_invoice(owner_client, portfolio):
    create_invoice(UnitFactory(property__portfolio=portfolio))

    response = owner_client.patch(f"/portfolios/{portfolio.id}", {"base_currency": "GBP"})

    assert get_errors(response) == [("base_currency", "currency_locked")]
