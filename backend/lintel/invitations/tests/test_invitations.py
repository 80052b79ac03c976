from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client


def test_accepting_an_invitation_attaches_the_user(owner_client, portfolio):
    member = MembershipFactory(portfolio=portfolio, user=None, email="mei@example.com")
    invitee = MembershipFactory()
    token = owner_client.post(f"/members/{member.id}/invitation").json()["invitation_token"]

    create_api_client(invitee).post("/invitations/accept", {"invitation_token": token})

    member.refresh_from_db()
    assert member.user == invitee.user
