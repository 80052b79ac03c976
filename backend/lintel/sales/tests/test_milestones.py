from datetime import date

from lintel.billing.models import Invoice
from lintel.billing.selectors.forecast import summarize_months
from lintel.properties.tests.factories import UnitFactory
from lintel.sales.services.milestones import complete_milestone
from lintel.sales.tests.factories import create_sale
from tests.api_client import get_errors


def list_due_dates():
    return list(Invoice.objects.filter(description="Structure").values_list("due_date", flat=True))


def test_completion_issues_the_invoice_of_every_buyer(owner, plan, milestone, buyer):
    create_sale(owner, UnitFactory(property=milestone.property), buyer, milestone)
    complete_milestone(owner, milestone)
    assert list_due_dates() == [date(2027, 7, 15), date(2027, 7, 15)]


def test_completing_twice_bills_and_notifies_once(owner_client, plan, milestone, buyer, clock):
    owner_client.post(f"/milestones/{milestone.id}/complete")
    clock.move_to("2027-07-03T12:00Z")
    owner_client.post(f"/milestones/{milestone.id}/complete")
    assert list_due_dates() == [date(2027, 7, 15)]
    assert buyer.notifications.filter(record_id=plan.stages.get(index=1).invoice_id).count() == 1


def test_later_buyer_counts_a_completed_milestone_from_the_booking(owner, unit, milestone, buyer):
    complete_milestone(owner, milestone, date(2027, 1, 1))
    create_sale(owner, unit, buyer, milestone)
    assert list_due_dates() == [date(2027, 7, 15)]


def test_expected_date_moves_the_forecast(owner, owner_client, plan, milestone):
    owner_client.patch(f"/milestones/{milestone.id}", {"expected_date": "2027-10-01"})
    months = summarize_months(owner, date(2027, 9, 1), date(2027, 10, 31))
    assert [month.forecast_amount for month in months] == [0, 120_000]


def test_completion_cannot_be_in_the_future(owner_client, milestone):
    response = owner_client.post(f"/milestones/{milestone.id}/complete", {"completed_date": "2027-07-02"})
    assert get_errors(response) == [("completed_date", "future_date")]


def test_milestone_in_use_cannot_be_deleted(owner_client, plan, milestone):
    assert get_errors(owner_client.delete(f"/milestones/{milestone.id}")) == [(None, "has_stages")]


def test_list_shows_what_a_milestone_bills(owner_client, plan):
    [row] = owner_client.get("/milestones").json()["results"]
    assert (row["buyer_count"], row["total_amount"]) == (1, "120000.00")
