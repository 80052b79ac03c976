import pytest

from lintel.billing.tests.factories import create_invoice
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_result_values


def test_activity_reads_as_sentences(owner_client, portfolio):
    staff = MembershipFactory(portfolio=portfolio, role="staff", display_name="Sam")
    create_invoice(UnitFactory(property__portfolio=portfolio))
    owner_client.delete(f"/members/{staff.id}")

    response = owner_client.get("/activity?target_type=member")

    assert get_result_values(response, "text") == ["Olivia Owner removed the access of Sam"]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("end_date=2027-09-30", 0),
        ("start_date=2027-10-01", 1),
        ("start_date=0001-01-01&end_date=9999-12-31", 1),
    ],
)
def test_activity_dates_are_in_the_portfolio_time_zone(owner_client, portfolio, clock, query, expected_count):
    clock.move_to("2027-09-30T14:30Z")
    owner_client.patch(f"/portfolios/{portfolio.id}", {"time_zone": "Australia/Sydney"})

    assert len(owner_client.get(f"/activity?{query}").json()["results"]) == expected_count
