import pytest

from lintel.banking.matching.accounts import AccountIndex
from lintel.billing.models import Invoice, Refund
from lintel.billing.tests.factories import create_invoice
from lintel.ledger.models import LedgerEntry
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from lintel.sales.tests.factories import create_sale, pay_plan
from tests.api_client import create_api_client, get_errors, get_result_values


@pytest.fixture
def post_plan(owner_client, unit, buyer):
    def send_request(total_price, *stages, **fields):
        named_stages = [{"name": f"Stage {index}", **stage} for index, stage in enumerate(stages)]
        body = {"unit": unit.id, "buyer_member": buyer.id, "total_price": total_price, "stages": named_stages}
        return owner_client.post("/payment-plans", {**body, **fields})

    return send_request


@pytest.fixture
def stages(plan):
    """The stages of `plan` as an edit sends them."""
    return list(plan.stages.values("id", "name", "percent", "due_date", "milestone", "days_after_milestone"))


def get_stage_values(response, field):
    return [stage[field] for stage in response.json()["stages"]]


def put_stages(client, plan, stages):
    return client.put(f"/payment-plans/{plan.id}", {"stages": stages})


def cancel_plan(client, plan, kept_amount, **fields):
    body = {"kept_amount": kept_amount, "reason": "No mortgage", **fields}
    return client.post(f"/payment-plans/{plan.id}/cancel", body)


def pay_unit(client, unit, amount):
    return client.post(
        "/payments", {"unit": unit.id, "amount": amount, "date": "2027-07-01", "method": "bank"}
    )


def test_last_stage_takes_the_rounding(post_plan):
    response = post_plan("199999.95", {"percent": 10}, {"percent": 40}, {"percent": 50})
    assert get_stage_values(response, "amount") == ["20000.00", "79999.98", "99999.97"]


def test_percent_and_amount_stages_can_be_mixed(post_plan):
    response = post_plan("1000", {"amount": "250"}, {"percent": 75})
    assert get_stage_values(response, "percent") == ["25", "75"]


@pytest.mark.parametrize(
    ("stage", "expected_message"),
    [
        ({"percent": 90}, "The stages add up to 90%. They need to add up to 100%."),
        ({"percent": "99.9999"}, "The stages add up to 99.9999%. They need to add up to 100%."),
        ({"amount": "900"}, "The stages add up to €900.00. They need to add up to €1,000.00."),
    ],
)
def test_stages_must_add_up_to_the_price(post_plan, stage, expected_message):
    assert post_plan("1000", stage).json()["errors"][0]["detail"] == expected_message


def test_stage_needs_a_percent_or_an_amount(post_plan):
    assert get_errors(post_plan("1000", {})) == [("stages.0.percent", "invalid")]


def test_stage_of_zero_is_refused(post_plan):
    assert get_errors(post_plan("1000", {"percent": 0}, {"percent": 100})) == [("stages", "zero_amount")]


def test_unit_cannot_be_sold_twice(post_plan, plan):
    assert get_errors(post_plan("1000", {"percent": 100})) == [("unit", "already_sold")]


def test_confirming_a_reservation_marks_the_unit_sold(owner_client, post_plan, unit):
    plan_id = post_plan("1000", {"percent": 100}, is_reservation=True).json()["id"]
    assert owner_client.get(f"/units/{unit.id}").json()["status"] == "reserved"
    owner_client.post(f"/payment-plans/{plan_id}/confirm")
    assert owner_client.get(f"/units/{unit.id}").json()["status"] == "sold"


def test_payment_on_the_unit_reaches_stages_in_order(owner_client, plan, unit):
    pay_unit(owner_client, unit, "100000")
    response = owner_client.get(f"/payment-plans/{plan.id}")
    assert get_stage_values(response, "status") == ["paid", "partial", "pending"]


def test_money_paid_ahead_never_settles_a_service_charge(plan, unit, buyer):
    unit.update_fields(owner_member=buyer)
    invoice = create_invoice(unit, "90", kind="service")
    pay_plan(plan, "310000")
    invoice.refresh_from_db()
    assert invoice.paid_amount == 0


def test_paid_stage_cannot_be_edited(owner_client, plan, stages):
    pay_plan(plan, "30000")
    stages[0]["percent"], stages[1]["percent"] = 20, 30
    assert get_errors(put_stages(owner_client, plan, stages)) == [("stages", "stage_paid")]


def test_edit_reissues_only_changed_stages(owner_client, plan, stages):
    stages[2]["percent"] = 45
    put_stages(owner_client, plan, [*stages, {"name": "Snagging", "percent": 5}])
    assert list(Invoice.objects.filter(status="void").values_list("description", flat=True)) == ["Handover"]


def test_edit_keeps_the_money_on_a_part_paid_stage(owner_client, plan, stages):
    pay_plan(plan, "100000")
    stages[1]["percent"], stages[2]["percent"] = 30, 60
    response = put_stages(owner_client, plan, stages)
    assert get_stage_values(response, "paid_amount") == ["30000.00", "70000.00", "0.00"]


def test_reissued_stage_keeps_its_adjustment(owner_client, plan, stages):
    invoice_id = plan.stages.get(index=0).invoice_id
    owner_client.post("/adjustments", {"invoice": invoice_id, "amount": "-500", "reason": "Launch offer"})
    stages[0]["due_date"] = "2027-07-20"
    assert get_stage_values(put_stages(owner_client, plan, stages), "outstanding_amount")[0] == "29500.00"


def test_giving_a_waiting_stage_a_date_issues_it(owner_client, plan, stages):
    stages[2]["due_date"] = "2027-07-01"
    assert get_stage_values(put_stages(owner_client, plan, stages), "status") == ["due", "pending", "due"]


def test_edit_refuses_a_repeated_stage_id(owner_client, plan, stages):
    stages[2]["id"] = stages[1]["id"]
    assert get_errors(put_stages(owner_client, plan, stages)) == [("stages", "unknown_stage")]


def test_cancellation_refunds_what_is_not_kept(owner_client, plan):
    pay_plan(plan, "100000")
    cancel_plan(owner_client, plan, "15000")
    assert Refund.objects.get().amount == 85_000
    assert sum(LedgerEntry.objects.values_list("amount", flat=True)) == 15_000


def test_unpaid_refund_stays_as_credit(owner_client, plan):
    pay_plan(plan, "100000")
    assert (
        cancel_plan(owner_client, plan, "15000", is_refund_paid=False).json()["credit_amount"] == "85000.00"
    )


def test_cancellation_cannot_keep_more_than_was_paid(owner_client, plan):
    pay_plan(plan, "100")
    assert get_errors(cancel_plan(owner_client, plan, "101")) == [("kept_amount", "max_value")]
    assert not Invoice.objects.filter(status="void").exists()


def test_payment_on_a_resold_unit_reaches_only_the_new_plan(owner, owner_client, plan, unit):
    pay_plan(plan, "100000")
    cancel_plan(owner_client, plan, "15000")
    new_plan = create_sale(owner, unit, MembershipFactory(portfolio=owner.portfolio, role="unit_owner"))
    pay_unit(owner_client, unit, "500")
    response = owner_client.get(f"/payment-plans/{new_plan.id}")
    assert get_stage_values(response, "paid_amount") == ["500.00", "0.00", "0.00"]


def test_bank_matching_treats_only_the_new_buyer_as_active(owner, owner_client, plan, unit, buyer):
    cancel_plan(owner_client, plan, "0")
    create_sale(owner, unit, buyer)
    assert [account.is_active for account in AccountIndex(unit.portfolio_id).by_unit[unit.id]] == [
        False,
        True,
    ]


def test_handover_needs_the_whole_price(owner_client, plan):
    pay_plan(plan, "299999.99")
    assert get_errors(owner_client.post(f"/payment-plans/{plan.id}/handover")) == [(None, "price_unpaid")]


def test_handover_makes_the_buyer_the_owner(owner_client, plan, unit, buyer):
    pay_plan(plan, "300000")
    owner_client.post(f"/payment-plans/{plan.id}/handover")
    unit.refresh_from_db()
    assert unit.owner_member == buyer


def test_buyer_sees_the_plan_before_the_handover(plan, buyer):
    assert get_result_values(create_api_client(buyer).get("/payment-plans"), "id") == [str(plan.id)]


def test_summary_divides_the_price(owner_client, plan):
    pay_plan(plan, "10000")
    assert owner_client.get("/payment-plans/summary").json()["collections"] == [
        {
            "currency": "EUR",
            "collected_amount": "10000.00",
            "due_amount": "20000.00",
            "overdue_amount": "0.00",
            "upcoming_amount": "270000.00",
            "total_amount": "300000.00",
        }
    ]


def test_template_stores_relative_dates(owner_client, plan):
    response = owner_client.post("/plan-templates", {"name": "Standard", "payment_plan": plan.id})
    assert get_stage_values(response, "days_after_booking") == [0, None, None]
    assert get_stage_values(response, "milestone_name") == [None, "Roof", None]


def test_list_needs_no_query_per_plan(owner, owner_client, unit, buyer, django_assert_max_num_queries):
    for other_unit in UnitFactory.create_batch(6, property=unit.property):
        create_sale(owner, other_unit, buyer)
    with django_assert_max_num_queries(5):
        assert len(owner_client.get("/payment-plans").json()["results"]) == 6
