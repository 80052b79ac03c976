from datetime import timedelta
from email.utils import parseaddr

import pytest

from lintel.outbox.tasks import send_due_messages
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory, create_limited_member
from tests.api_client import create_api_client, get_errors


def create_let_unit(portfolio, email):
    tenant = MembershipFactory(portfolio=portfolio, user=None, email=email)
    return UnitFactory(property__portfolio=portfolio, tenant_member=tenant)


@pytest.fixture
def unit(portfolio):
    return create_let_unit(portfolio, "mei@example.com")


def invite_tenants(client, **fields):
    return client.post("/invitations/bulk", {"role": "tenant", **fields}).json()["member_count"]


def accept_invitation(token):
    return create_api_client(MembershipFactory()).post("/invitations/accept", {"invitation_token": token})


def test_each_tenant_gets_a_link_to_their_own_membership(owner_client, portfolio, unit, mailoutbox):
    other_unit = create_let_unit(portfolio, "ana@example.com")

    invite_tenants(owner_client)
    send_due_messages()

    assert {
        parseaddr(email.to[0])[1]: accept_invitation(email.body).json()["id"] for email in mailoutbox
    } == {
        "mei@example.com": str(unit.tenant_member_id),
        "ana@example.com": str(other_unit.tenant_member_id),
    }


def test_property_limits_the_recipients(owner_client, portfolio, unit):
    create_let_unit(portfolio, "ana@example.com")

    assert invite_tenants(owner_client, property=unit.property_id) == 1


def test_open_invitation_is_not_replaced(owner_client, unit):
    invite_tenants(owner_client)

    assert invite_tenants(owner_client) == 0


def test_expired_invitation_is_replaced(owner_client, unit, clock):
    invite_tenants(owner_client)
    clock.shift(timedelta(days=8))

    assert invite_tenants(owner_client) == 1


def test_tenant_without_an_email_is_skipped(owner_client, portfolio):
    create_let_unit(portfolio, "")

    assert invite_tenants(owner_client) == 0


def test_tenant_without_a_unit_is_skipped(owner_client, portfolio):
    MembershipFactory(portfolio=portfolio, user=None, email="mei@example.com")

    assert invite_tenants(owner_client) == 0


def test_tenant_whose_invitation_was_cancelled_is_skipped(owner_client, unit):
    invite_tenants(owner_client)
    owner_client.delete(f"/members/{unit.tenant_member_id}/invitation")

    assert invite_tenants(owner_client) == 0


def test_tenant_whose_access_was_removed_is_skipped(owner_client, unit):
    invitation = owner_client.post(f"/members/{unit.tenant_member_id}/invitation").json()
    accept_invitation(invitation["invitation_token"])
    owner_client.delete(f"/members/{unit.tenant_member_id}")

    assert invite_tenants(owner_client) == 0


def test_limited_inviter_skips_a_tenant_who_also_rents_elsewhere(portfolio, unit):
    UnitFactory(property__portfolio=portfolio, tenant_member=unit.tenant_member)

    assert invite_tenants(create_api_client(create_limited_member(unit.property, "manager"))) == 0


def test_team_role_is_refused(owner_client):
    response = owner_client.post("/invitations/bulk", {"role": "manager"})

    assert get_errors(response) == [("role", "invalid_choice")]
