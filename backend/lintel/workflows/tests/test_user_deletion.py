from lintel.billing.tests.factories import create_payment
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory
from lintel.users.models import User
from lintel.users.tests.factories import PASSWORD
from tests.api_client import create_api_client, get_errors, get_result_values


def delete_user(client, password=PASSWORD):
    return client.post("/auth/me/deletion", {"password": password})


def test_deletion_keeps_the_books(owner_client, portfolio):
    tenant = MembershipFactory(portfolio=portfolio, display_name="Nadia Karim")
    create_payment(UnitFactory(property__portfolio=portfolio, tenant_member=tenant))

    delete_user(create_api_client(tenant))

    assert not User.objects.filter(id=tenant.user_id).exists()
    assert get_result_values(owner_client.get("/payments"), "payer_name") == ["Nadia Karim"]


def test_deletion_needs_the_password(owner_client):
    assert get_errors(delete_user(owner_client, "wrong")) == [("password", "invalid_password")]


def test_last_owner_with_a_team_must_transfer_ownership_first(owner_client, portfolio):
    MembershipFactory(portfolio=portfolio, role="manager")

    assert get_errors(delete_user(owner_client)) == [(None, "last_owner")]


def test_deleting_the_only_team_member_archives_the_properties(owner_client, portfolio):
    property = PropertyFactory(portfolio=portfolio)

    delete_user(owner_client)

    property.refresh_from_db()
    assert property.archived_at is not None
