from datetime import timedelta

import pytest

from lintel.users.models import SessionToken
from lintel.users.tests.factories import PASSWORD, UserFactory
from tests.api_client import LintelClient, get_errors

pytestmark = pytest.mark.django_db


def register_user(**fields):
    return LintelClient().post(
        "/auth/register", {"email": "ana@example.com", "password": PASSWORD, "display_name": "Ana", **fields}
    )


def get_current_user(token):
    return LintelClient().get("/auth/me", headers={"Authorization": f"Token {token}"})


def test_register_returns_a_working_token():
    token = register_user().json()["token"]

    assert get_current_user(token).json()["email"] == "ana@example.com"


def test_register_stores_only_the_token_digest():
    token = register_user().json()["token"]

    assert token not in str(SessionToken.objects.values().get())


def test_register_refuses_taken_email_in_any_case():
    UserFactory(email="ana@example.com")

    assert get_errors(register_user(email="Ana@Example.com")) == [("email", "email_taken")]


def test_register_refuses_common_password():
    assert get_errors(register_user(password="password123")) == [("password", "password_too_common")]


@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com"])
def test_sign_in_gives_one_error_for_wrong_password_and_unknown_email(email):
    UserFactory(email="ana@example.com")

    response = LintelClient().post("/auth/login", {"email": email, "password": "wrong"})

    assert get_errors(response) == [("password", "invalid_credentials")]


def test_sign_out_revokes_the_token(owner_client):
    owner_client.post("/auth/logout")

    assert owner_client.get("/auth/me").status_code == 401


def test_token_expires_after_30_idle_days(clock):
    token = register_user().json()["token"]

    clock.shift(timedelta(days=30, seconds=1))

    assert get_current_user(token).status_code == 401


def test_use_extends_token_expiry(clock):
    token = register_user().json()["token"]

    clock.shift(timedelta(days=20))
    get_current_user(token)
    clock.shift(timedelta(days=20))

    assert get_current_user(token).status_code == 200
