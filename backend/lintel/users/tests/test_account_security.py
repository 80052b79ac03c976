from datetime import timedelta

import pytest

from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.users.link_codes import CODE_PATTERN
from lintel.users.tests.factories import PASSWORD, UserFactory
from tests.api_client import LintelClient, create_api_client, get_errors

NEW_PASSWORD = "another long password"

pytestmark = pytest.mark.django_db


def sign_in(email, password=PASSWORD):
    return LintelClient().post("/auth/login", {"email": email, "password": password})


def register_user(email):
    return LintelClient().post(
        "/auth/register", {"email": email, "password": PASSWORD, "display_name": "Ana"}
    )


def get_last_code():
    return CODE_PATTERN.search(OutgoingMessage.objects.latest("id").body).group()


def request_reset(email):
    return LintelClient().post("/auth/password/forgot", {"email": email})


def reset_password():
    return LintelClient().post(
        "/auth/password/reset", {"code": get_last_code(), "new_password": NEW_PASSWORD}
    )


def verify_email():
    return LintelClient().post("/auth/email/verify", {"code": get_last_code()})


@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com"])
def test_ten_failures_block_sign_in(email):
    UserFactory(email="ana@example.com")
    for _ in range(10):
        sign_in(email, "wrong")

    assert sign_in(email).status_code == 429


def test_sign_in_block_ends_after_15_minutes(clock):
    user = UserFactory()
    for _ in range(10):
        sign_in(user.email, "wrong")
    clock.shift(timedelta(minutes=15))

    assert sign_in(user.email).status_code == 200


def test_many_users_register_and_sign_in_from_one_address():
    emails = [f"clerk{index}@example.com" for index in range(40)]

    status_codes = {(register_user(email).status_code, sign_in(email).status_code) for email in emails}

    assert status_codes == {(201, 200)}


@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com"])
def test_reset_replies_do_not_reveal_whether_an_account_exists(email):
    UserFactory(email="ana@example.com")

    assert [request_reset(email).status_code for _ in range(6)] == [204, 204, 204, 204, 204, 429]


def test_reset_sets_the_password(owner):
    request_reset(owner.user.email)
    reset_password()

    assert sign_in(owner.user.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_earlier_sessions(owner, owner_client):
    request_reset(owner.user.email)
    reset_password()

    assert owner_client.get("/auth/me").status_code == 401


def test_reset_code_works_once(owner):
    request_reset(owner.user.email)
    reset_password()

    assert get_errors(reset_password()) == [("code", "invalid_code")]


def test_reset_code_expires_after_an_hour(owner, clock):
    request_reset(owner.user.email)
    clock.shift(timedelta(hours=1))

    assert get_errors(reset_password()) == [("code", "invalid_code")]


def test_verification_code_cannot_reset_the_password():
    register_user("ana@example.com")

    assert get_errors(reset_password()) == [("code", "invalid_code")]


def test_reset_of_unverified_account_removes_its_phone():
    request_reset(UserFactory(phone="+447400123456").email)

    assert reset_password().json()["user"]["phone"] == ""


def test_password_change_ends_only_other_sessions(owner, owner_client):
    other_client = create_api_client(owner)

    owner_client.post("/auth/password/change", {"password": PASSWORD, "new_password": NEW_PASSWORD})

    assert [client.get("/auth/me").status_code for client in (owner_client, other_client)] == [200, 401]


def test_registration_link_verifies_the_email():
    register_user("ana@example.com")
    verify_email()

    assert sign_in("ana@example.com").json()["user"]["is_email_verified"]


def test_email_changes_only_when_the_new_address_is_verified(owner_client):
    owner_client.post("/auth/email", {"email": "new@example.com", "password": PASSWORD})
    assert sign_in("new@example.com").status_code == 400

    verify_email()
    assert sign_in("new@example.com").status_code == 200


def test_email_cannot_change_to_that_of_another_user(owner_client):
    owner_client.post("/auth/email", {"email": UserFactory().email, "password": PASSWORD})

    assert get_errors(verify_email()) == [("email", "email_taken")]


def test_revoked_session_is_refused(owner, owner_client):
    other_client = create_api_client(owner)
    [session] = [row for row in owner_client.get("/auth/sessions").json()["results"] if not row["is_current"]]

    owner_client.delete(f"/auth/sessions/{session['id']}")

    assert other_client.get("/auth/me").status_code == 401


def test_session_of_another_user_cannot_be_revoked(owner, owner_client):
    path = f"/auth/sessions/{owner.user.session_tokens.get().id}"

    assert create_api_client(MembershipFactory()).delete(path).status_code == 403


def test_settings_follow_the_user_to_a_new_session(owner, owner_client):
    owner_client.patch("/auth/me", {"display_currency": "gbp"})

    assert sign_in(owner.user.email).json()["user"]["display_currency"] == "GBP"
