from rest_framework.response import Response
from rest_framework.test import APIRequestFactory, force_authenticate

from lintel.portfolios.models import ActivityLog
from lintel.portfolios.operations import PortfolioViewSet
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client, get_errors


def test_create_portfolio_makes_the_user_its_owner(owner_client):
    owner_client.post("/portfolios", {"name": "Elm Street", "type": "rental", "base_currency": "EUR"})

    membership = owner_client.get("/memberships").json()["results"][-1]
    assert (membership["portfolio_name"], membership["role"]) == ("Elm Street", "owner")


def test_create_portfolio_refuses_unknown_currency(owner_client):
    response = owner_client.post(
        "/portfolios", {"name": "Elm Street", "type": "rental", "base_currency": "EU"}
    )

    assert get_errors(response) == [("base_currency", "unknown_currency")]


def test_membership_id_of_another_user_is_refused(owner):
    other_membership = MembershipFactory(role="owner")
    other_membership.user = owner.user

    assert create_api_client(other_membership).get("/properties").status_code == 403


def test_handler_without_declared_permission_is_denied(owner):
    class UndeclaredViewSet(PortfolioViewSet):
        def list(self, request):
            return Response()

    request = APIRequestFactory().get("/", headers={"X-Membership-Id": str(owner.id)})
    force_authenticate(request, owner.user)

    assert UndeclaredViewSet.as_view({"get": "list"})(request).status_code == 403


def test_manager_cannot_add_an_owner(portfolio):
    client = create_api_client(MembershipFactory(portfolio=portfolio, role="manager"))

    assert client.post("/members", {"display_name": "Eve", "role": "owner"}).status_code == 403


def test_matching_email_does_not_attach_a_user(owner, owner_client):
    response = owner_client.post(
        "/members", {"display_name": "Mei", "role": "tenant", "email": owner.user.email}
    )

    assert response.json()["has_login"] is False


def test_write_is_logged_with_its_actor(owner, owner_client):
    owner_client.post("/members", {"display_name": "Mei", "role": "tenant"})

    assert ActivityLog.objects.values_list("member", "action").get() == (owner.id, "member.added")
