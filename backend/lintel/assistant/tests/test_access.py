import pytest

from lintel.assistant.answering.answer import build_refusal
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.dispatcher import answer_query
from lintel.assistant.tests.factories import create_rented_unit, send_question
from lintel.assistant.understanding.query import Intent, Query
from lintel.billing.tests.factories import create_invoice
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import create_limited_member
from tests.api_client import create_api_client

OPEN_INTENTS = {Intent.HELP, Intent.OFF_TOPIC, Intent.REGULATION, Intent.PORTFOLIO_HEALTH}


def create_staff(portfolio, *permissions):
    return MembershipFactory(portfolio=portfolio, role="staff", permissions=["use_assistant", *permissions])


@pytest.mark.parametrize("intent", sorted(set(Intent) - OPEN_INTENTS))
def test_intent_is_refused_without_its_permission(portfolio, intent):
    assert answer_query(Context(create_staff(portfolio), Query(intent))) == build_refusal()


def test_ranking_needs_the_permission_of_its_metric(portfolio, unit):
    client = create_api_client(create_staff(portfolio, "view_properties"))

    assert send_question(client, "Most profitable building")["body"] == build_refusal().get_body()


def test_summary_leaves_out_what_the_member_may_not_see(portfolio, unit):
    create_invoice(unit, "1000", "2027-07-01")

    reply = send_question(create_api_client(create_staff(portfolio)), "Give me a summary")

    assert (reply["body"], reply["records"], reply["figures"]) == ("Nothing needs attention now.", [], [])


def test_choices_do_not_reveal_hidden_names(portfolio, unit):
    create_rented_unit(unit.property, "4C", "Nadia Rossi")
    client = create_api_client(create_staff(portfolio, "view_devices"))

    assert "Rossi" not in str(send_question(client, "Which devices are offline for Nadia?"))


def test_contact_details_need_a_permission_that_shows_them(portfolio, unit):
    unit.tenant_member.update_fields(phone="+447700900123")
    clients = [
        create_api_client(create_staff(portfolio, "view_properties", *permissions))
        for permissions in ([], ["manage_members"])
    ]

    replies = [send_question(client, "What is Nadia's phone number?") for client in clients]

    assert ["+447700900123" in reply["text"] for reply in replies] == [False, True]


def test_tenant_of_a_hidden_property_is_unknown(unit, other_unit):
    client = create_api_client(create_limited_member(unit.property, "manager"))

    assert send_question(client, "How much does Peter owe?")["text"].startswith("I could not find “Peter”")


def test_tenant_of_another_portfolio_is_unknown(owner, unit):
    client = create_api_client(MembershipFactory(role="owner", user=owner.user))

    assert send_question(client, "How much does Nadia owe?")["text"].startswith("I could not find “Nadia”")


@pytest.mark.parametrize(
    "reduced_access", [{"permissions": ["use_assistant"]}, {"is_property_limited": True}]
)
def test_history_is_hidden_once_access_is_reduced(portfolio, reduced_access):
    member = create_staff(portfolio, "view_billing")
    client = create_api_client(member)
    send_question(client, "Which units are overdue?")

    member.update_fields(**reduced_access)

    assert client.get("/assistant/messages").json()["results"] == []
