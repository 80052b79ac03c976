import pytest

from lintel.billing.services.payment_reports import report_payment
from lintel.billing.tests.factories import create_invoice
from lintel.core.bulk import insert_instances
from lintel.messaging.models import Delivery
from lintel.messaging.services.delivery import deliver_next_batch
from lintel.messaging.tests.factories import (
    ANNOUNCEMENT,
    create_rented_unit,
    get_counts,
    post_announcement,
    run_workers,
)
from lintel.notifications.services import set_preference
from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.services import build_membership
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory, create_limited_member
from tests.api_client import create_api_client, get_errors, get_result_values


def list_recipient_names():
    return sorted(Delivery.objects.values_list("member__display_name", flat=True))


@pytest.fixture
def other_members(unit, portfolio):
    """Omar owns Nadia's unit, Mei is her neighbour, Jonas is in arrears elsewhere, and Brook is a vendor."""
    unit.update_fields(
        owner_member=MembershipFactory(portfolio=portfolio, role="unit_owner", display_name="Omar")
    )
    create_rented_unit(unit.property, "Mei")
    create_invoice(create_rented_unit(PropertyFactory(portfolio=portfolio), "Jonas"), due_date="2027-06-01")
    MembershipFactory(portfolio=portfolio, role="vendor", display_name="Brook")
    MembershipFactory(portfolio=portfolio, display_name="Former tenant")


@pytest.mark.parametrize(
    ("audience", "expected_names"),
    [
        ("all", ["Jonas", "Mei", "Nadia Karim", "Omar"]),
        ("property", ["Mei", "Nadia Karim", "Omar"]),
        ("units", ["Nadia Karim", "Omar"]),
        ("tenants", ["Jonas", "Mei", "Nadia Karim"]),
        ("owners", ["Omar"]),
        ("arrears", ["Jonas"]),
        ("vendors", ["Brook"]),
    ],
)
def test_audience_reaches_exactly_its_members(owner_client, unit, other_members, audience, expected_names):
    scopes = {"property": {"property": unit.property_id}, "units": {"units": [unit.id]}}

    post_announcement(owner_client, audience=audience, **scopes.get(audience, {}))

    assert list_recipient_names() == expected_names


def test_limited_sender_reaches_only_their_properties(unit, other_members):
    post_announcement(create_api_client(create_limited_member(unit.property, "manager")))

    assert list_recipient_names() == ["Mei", "Nadia Karim", "Omar"]


def test_arrears_audience_requires_the_billing_permission(portfolio):
    sender = MembershipFactory(portfolio=portfolio, role="staff", permissions=["send_messages"])

    response = create_api_client(sender).post(
        "/announcements/preview", {**ANNOUNCEMENT, "audience": "arrears"}
    )

    assert response.status_code == 403


def test_tenant_of_two_units_gets_one_message(owner_client, unit, tenant, mailoutbox):
    UnitFactory(property=unit.property, label="4C", tenant_member=tenant)

    post_announcement(owner_client, body="{{unit}}")

    assert [email.body for email in mailoutbox] == ["Mill Court 3B, Mill Court 4C"]


def test_tenant_who_moves_out_before_delivery_is_skipped(owner_client, unit, mailoutbox):
    owner_client.post("/announcements", ANNOUNCEMENT)
    unit.update_fields(tenant_member=None)

    run_workers()

    assert (mailoutbox, Delivery.objects.get().skip_reason) == ([], "not_applicable")


def test_member_without_a_login_gets_the_sms_text(owner_client, unit, sms_outbox):
    create_rented_unit(unit.property, "Mei", phone="+447700900123")

    post_announcement(owner_client, channels=["sms"], sms_body="Hi {{name}}")

    assert sms_outbox == [("+447700900123", "Hi Mei")]


def test_disabled_channel_is_skipped(owner_client, unit, tenant):
    set_preference(tenant.user, type="announcements", channels=["in_app"])

    path = post_announcement(owner_client, channels=["in_app", "email"])

    assert get_counts(owner_client, path) == {"sent": 1, "skipped": 1}


def test_unconfigured_channel_is_refused(owner_client, unit):
    response = owner_client.post("/announcements", {**ANNOUNCEMENT, "channels": ["sms"]})

    assert get_errors(response) == [("channels", "channel_unavailable")]


def test_preview_names_the_recipients_of_each_warning(owner_client, unit, sms_outbox):
    create_invoice(unit)
    create_rented_unit(unit.property, "Mei", email="", phone="+8613800138000")
    body = {**ANNOUNCEMENT, "channels": ["email", "sms"], "body": "{{due_amount}}"}

    preview = owner_client.post("/announcements/preview", body).json()

    assert {warning["code"]: warning["names"] for warning in preview["warnings"]} == {
        "unreachable": ["Mei"],
        "blank_variable": ["Mei"],
        "no_email": ["Mei"],
        "region_unsupported": ["Mei"],
        "no_phone": ["Nadia Karim"],
    }


def test_preview_warns_of_a_reported_payment_in_the_arrears_audience(owner_client, unit, tenant):
    invoice = create_invoice(unit, due_date="2027-06-01")
    report_payment(
        tenant,
        billing_account=invoice.billing_account,
        amount=invoice.amount,
        date=invoice.due_date,
        method="bank",
    )

    preview = owner_client.post("/announcements/preview", {**ANNOUNCEMENT, "audience": "arrears"}).json()

    assert [warning["code"] for warning in preview["warnings"]] == ["payment_reported"]


def test_preview_totals_the_segments_of_each_rendered_sms(owner_client, unit, sms_outbox):
    create_rented_unit(unit.property, "Mei", phone="+447700900123")
    create_rented_unit(unit.property, "林美", phone="+447700900124")
    body = {**ANNOUNCEMENT, "channels": ["sms"], "body": "{{name}} " + "a" * 100}

    preview = owner_client.post("/announcements/preview", body).json()

    assert (preview["sms_recipient_count"], preview["sms_segment_count"]) == (2, 3)


def test_reading_a_message_clears_both_unread_counts(owner_client, unit, tenant):
    post_announcement(owner_client, channels=["in_app"])
    client = create_api_client(tenant)
    count_paths = ["/messages/unread-count", "/notifications/unread-count"]
    assert [client.get(path).json()["unread_count"] for path in count_paths] == [1, 1]

    client.post(f"/messages/{get_result_values(client.get('/messages'), 'id')[0]}/read")

    assert [client.get(path).json()["unread_count"] for path in count_paths] == [0, 0]


def test_announcement_to_10000_recipients_is_delivered_in_batches_after_the_request(
    owner_client, portfolio, django_assert_max_num_queries
):
    insert_instances(
        [
            build_membership(portfolio, display_name="Brook", role="vendor", email=f"{index}@example.com")
            for index in range(10_000)
        ]
    )
    with django_assert_max_num_queries(16):
        response = owner_client.post("/announcements", {**ANNOUNCEMENT, "audience": "vendors"})

    message_counts = [OutgoingMessage.objects.count()]
    for _ in range(20):
        deliver_next_batch(response.json()["id"])
        message_counts.append(OutgoingMessage.objects.count())

    assert message_counts == list(range(0, 10_001, 500))
