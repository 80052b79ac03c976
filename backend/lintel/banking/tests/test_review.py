from lintel.banking.tests.factories import import_line
from lintel.billing.models import Invoice, Payment
from lintel.billing.services.payments import reverse_payment
from lintel.billing.tests.factories import create_account, create_payment
from lintel.ledger.models import Expense
from tests.api_client import get_errors, get_result_values


def match_parts(client, line, *parts):
    body = {"parts": [{"billing_account": account.id, "amount": amount} for account, amount in parts]}
    return client.post(f"/bank-lines/{line.id}/match", body)


def test_payer_name_is_only_a_suggestion(owner, owner_client, account):
    line = owner_client.get(f"/bank-lines/{import_line(owner, payer='KARIM N').id}").json()

    assert line["status"] == "unmatched"
    assert [(item["id"], item["reason"]) for item in line["suggestions"]] == [(str(account.id), "payer_name")]


def test_split_records_payment_for_each_part(owner, owner_client, unit, account):
    match_parts(owner_client, import_line(owner), (account, "600"), (create_account(unit, "service"), "400"))

    assert sorted(Payment.objects.values_list("amount", flat=True)) == [400, 600]


def test_parts_must_sum_to_line(owner, owner_client, account):
    assert get_errors(match_parts(owner_client, import_line(owner), (account, "999"))) == [
        ("parts", "wrong_total")
    ]


def test_line_cannot_be_matched_twice(owner, owner_client, account):
    response = match_parts(owner_client, import_line(owner, "3B"), (account, "1000"))

    assert get_errors(response) == [(None, "already_matched")]


def test_undo_reverses_payment_that_line_created(owner, owner_client, account):
    response = owner_client.post(f"/bank-lines/{import_line(owner, '3B').id}/undo")

    assert (response.json()["status"], Invoice.objects.get().status) == ("unmatched", "due")


def test_undo_keeps_linked_payment(owner, owner_client, unit, account):
    payment, line = create_payment(unit), import_line(owner, "3B")
    owner_client.post(f"/bank-lines/{line.id}/match", {"payment": payment.id})

    response = owner_client.post(f"/bank-lines/{line.id}/undo")

    assert [item["id"] for item in response.json()["similar_payments"]] == [str(payment.id)]


def test_payment_reversed_in_billing_returns_line_to_review(owner, owner_client, account):
    import_line(owner, "3B")

    reverse_payment(owner, Payment.objects.get(), "Mistake")

    assert get_result_values(owner_client.get("/bank-lines?group=to_review"), "status") == ["reversed"]


def test_debit_is_booked_as_expense(owner, owner_client, unit):
    line = import_line(owner, "Account fee", amount=-20)

    owner_client.post(
        f"/bank-lines/{line.id}/expense", {"property": unit.property_id, "category": "bank_fees"}
    )

    assert Expense.objects.values_list("amount", "description").get() == (20, "Account fee")


def test_alert_resolves_with_last_unmatched_credit(owner, owner_client, unit):
    line = import_line(owner)
    assert get_result_values(owner_client.get("/alerts"), "type") == ["bank_lines_unmatched"]

    owner_client.post(f"/bank-lines/{line.id}/ignore")

    assert get_result_values(owner_client.get("/alerts"), "type") == []
