from datetime import timedelta
from functools import partial

import pytest

from lintel.outbox.models import OutgoingMessage
from lintel.users.models import OneTimeCode
from lintel.users.tests.factories import PASSWORD, UserFactory
from tests.api_client import LintelClient, get_errors
from tests.concurrency import run_concurrently

PHONE = "+447400123456"
INVALID_CODE = [("code", "invalid_code")]

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def enable_sms(settings):
    settings.SMS_BACKEND = "lintel_dev.fake_backends.FakeSmsBackend"
    settings.SMS_REGIONS = ["GB"]


def request_code(phone=PHONE):
    return LintelClient().post("/auth/code", {"phone": phone})


def get_last_code():
    return OutgoingMessage.objects.latest("id").body[:6]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def sign_in(code):
    return LintelClient().post("/auth/login", {"phone": PHONE, "code": code})


@pytest.fixture
def code(enable_sms):
    UserFactory(phone=PHONE, email="ana@example.com")
    request_code()
    return get_last_code()


def test_code_signs_in(code):
    assert sign_in(code).json()["user"]["email"] == "ana@example.com"


def test_code_is_stored_as_a_digest(code):
    assert len(OneTimeCode.objects.get().digest) == 64


def test_code_works_once(code):
    sign_in(code)

    assert get_errors(sign_in(code)) == INVALID_CODE


def test_code_expires_after_10_minutes(code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_errors(sign_in(code)) == INVALID_CODE


def test_code_works_on_the_fifth_attempt(code):
    for _ in range(4):
        sign_in(build_wrong_code(code))

    assert sign_in(code).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_wrong_codes_use_five_attempts_and_disable_the_code(code):
    run_concurrently([partial(sign_in, build_wrong_code(code))] * 20)

    assert OneTimeCode.objects.get().attempt_count == 5
    assert get_errors(sign_in(code)) == INVALID_CODE


@pytest.mark.parametrize("verified_phone", [PHONE, ""])
def test_replies_do_not_reveal_whether_a_number_has_an_account(verified_phone):
    UserFactory(phone=verified_phone)

    assert [request_code().status_code for _ in range(6)] == [204, 204, 204, 204, 204, 429]


def test_unsupported_region_is_refused():
    assert get_errors(request_code("+819012345678")) == [("phone", "region_unsupported")]


def test_unconfigured_sms_is_reported(settings):
    settings.SMS_BACKEND = ""

    assert get_errors(request_code()) == [("phone", "channel_unavailable")]


def test_number_is_stored_once_its_code_is_entered(owner_client):
    owner_client.post("/auth/phone", {"phone": PHONE, "password": PASSWORD})

    assert owner_client.post("/auth/phone/verify", {"code": get_last_code()}).json()["phone"] == PHONE


def test_unverified_number_cannot_sign_in(owner_client):
    owner_client.post("/auth/phone", {"phone": PHONE, "password": PASSWORD})
    request_code()

    assert get_errors(sign_in(get_last_code())) == INVALID_CODE
