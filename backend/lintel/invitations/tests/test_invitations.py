from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from lintel.outbox.tasks import send_due_messages
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory, create_limited_member
from tests.api_client import LintelClient, create_api_client, get_errors
from tests.concurrency import run_concurrently

INVALID_INVITATION = [("invitation_token", "invalid_invitation")]


@pytest.fixture
def member(portfolio):
    return MembershipFactory(portfolio=portfolio, user=None, email="mei@example.com")


def issue_invitation(inviter, member, **options):
    return create_api_client(inviter).post(f"/members/{member.id}/invitation", **options)


def create_token(inviter, member):
    return issue_invitation(inviter, member).json()["invitation_token"]


def accept_invitation(token):
    return create_api_client(MembershipFactory()).post("/invitations/accept", {"invitation_token": token})


def test_accepting_attaches_the_user(owner, member):
    invitee = MembershipFactory()

    create_api_client(invitee).post("/invitations/accept", {"invitation_token": create_token(owner, member)})

    member.refresh_from_db()
    assert member.user == invitee.user


def test_pasted_email_is_accepted_as_the_code(owner, member, mailoutbox):
    issue_invitation(owner, member)
    send_due_messages()

    assert accept_invitation(mailoutbox[0].body).status_code == 200


def test_typed_code_ignores_case_and_separators(owner, member):
    assert accept_invitation(create_token(owner, member).lower().replace("-", " ")).status_code == 200


def test_link_page_opens_the_app(owner, member, client):
    url = issue_invitation(owner, member).json()["url"]

    assert b"lintel://join?code=" in client.get(url).content


def test_preview_needs_no_login(owner, member):
    response = LintelClient().post("/invitations/preview", {"invitation_token": create_token(owner, member)})

    assert response.json()["portfolio_name"] == "Riverside Holdings"


@pytest.mark.django_db(transaction=True)
def test_concurrent_users_accept_an_invitation_once(owner, member):
    body = {"invitation_token": create_token(owner, member)}
    clients = [create_api_client(MembershipFactory()) for _ in range(4)]

    responses = run_concurrently([partial(client.post, "/invitations/accept", body) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_invitation_expires_after_7_days(owner, member, clock):
    token = create_token(owner, member)
    clock.shift(timedelta(days=7))

    assert get_errors(accept_invitation(token)) == INVALID_INVITATION


def test_revoked_invitation_is_refused(owner, owner_client, member):
    token = create_token(owner, member)
    owner_client.delete(f"/members/{member.id}/invitation")

    assert get_errors(accept_invitation(token)) == INVALID_INVITATION


def test_new_invitation_replaces_the_earlier_one(owner, member):
    token = create_token(owner, member)
    issue_invitation(owner, member)

    assert get_errors(accept_invitation(token)) == INVALID_INVITATION


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"role": "manager"}, 400), ({"email": "other@example.com"}, 400), ({"display_name": "Mei"}, 200)],
)
def test_changing_role_or_email_revokes_the_invitation(owner, owner_client, member, changes, expected_status):
    token = create_token(owner, member)
    owner_client.patch(f"/members/{member.id}", changes)

    assert accept_invitation(token).status_code == expected_status


def test_claimed_membership_cannot_be_invited_again(owner, member):
    accept_invitation(create_token(owner, member))

    assert get_errors(issue_invitation(owner, member)) == [(None, "already_claimed")]


@pytest.mark.parametrize("role", ["owner", "manager", "staff", "coowner", "vendor", "tenant", "unit_owner"])
def test_inviter_must_hold_the_permissions_of_the_invited_member(portfolio, role):
    inviter = MembershipFactory(portfolio=portfolio, role="staff", permissions=["manage_members"])
    member = MembershipFactory(portfolio=portfolio, role=role, user=None)

    assert issue_invitation(inviter, member).status_code == 403


@pytest.mark.parametrize("role", ["staff", "vendor"])
def test_limited_inviter_cannot_invite_a_member_of_all_properties(portfolio, role):
    inviter = create_limited_member(PropertyFactory(portfolio=portfolio), "manager")
    member = MembershipFactory(portfolio=portfolio, role=role, user=None)

    assert issue_invitation(inviter, member).status_code == 403


def test_limited_inviter_cannot_invite_a_tenant_who_also_rents_elsewhere(portfolio, member):
    own_unit, _ = UnitFactory.create_batch(2, property__portfolio=portfolio, tenant_member=member)

    assert issue_invitation(create_limited_member(own_unit.property, "manager"), member).status_code == 403


def test_invitation_is_refused_once_the_member_exceeds_the_inviter(owner_client, portfolio):
    member = MembershipFactory(portfolio=portfolio, role="staff", user=None)
    token = create_token(MembershipFactory(portfolio=portfolio, role="manager"), member)
    owner_client.patch(f"/members/{member.id}", {"permissions": ["manage_portfolio"]})

    assert get_errors(accept_invitation(token)) == INVALID_INVITATION


def test_invitation_is_refused_once_the_inviter_is_removed(owner_client, portfolio, member):
    inviter = MembershipFactory(portfolio=portfolio, role="manager")
    token = create_token(inviter, member)
    owner_client.delete(f"/members/{inviter.id}")

    assert get_errors(accept_invitation(token)) == INVALID_INVITATION


def test_replayed_response_holds_no_token(owner, member):
    key = str(uuid4())
    token = issue_invitation(owner, member, HTTP_IDEMPOTENCY_KEY=key).json()["invitation_token"]

    assert token not in issue_invitation(owner, member, HTTP_IDEMPOTENCY_KEY=key).text
