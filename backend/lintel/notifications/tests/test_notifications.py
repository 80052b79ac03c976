import pytest
from django.utils import timezone

from lintel.notifications.models import Notification
from lintel.notifications.services import send_notifications
from lintel.notifications.tests.factories import build_sample_notification, create_notification
from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.users.models import SessionToken


@pytest.fixture(autouse=True)
def enable_all_channels(settings, owner, owner_client):
    settings.SMS_BACKEND = "lintel_dev.fake_backends.FakeSmsBackend"
    settings.PUSH_BACKEND = "lintel_dev.fake_backends.FakePushBackend"
    owner.user.update_fields(is_email_verified=True, phone="+447400123456")
    owner_client.post("/auth/push-token", {"device_token": "token-1"})


def list_used_channels():
    inbox_channels = ["in_app"] * Notification.objects.count()
    return sorted([*inbox_channels, *OutgoingMessage.objects.values_list("channel", flat=True)])


@pytest.mark.parametrize("channels", [[], ["in_app"], ["email"], ["sms"], ["push"]])
def test_notification_uses_only_the_chosen_channels(owner, owner_client, channels):
    owner_client.post("/notification-preferences", {"type": "payments", "channels": channels})

    create_notification(owner, "payments")

    assert list_used_channels() == channels


def test_preference_leaves_other_types_at_their_defaults(owner, owner_client):
    owner_client.post("/notification-preferences", {"type": "payments", "channels": []})

    create_notification(owner, "devices")

    assert list_used_channels() == ["in_app", "push"]


def test_unverified_email_receives_nothing(owner):
    owner.user.update_fields(is_email_verified=False)

    create_notification(owner, "invoices")

    assert list_used_channels() == ["in_app", "push"]


def test_signed_out_phone_receives_no_push(owner, owner_client):
    owner_client.post("/auth/logout")

    create_notification(owner)

    assert list_used_channels() == ["in_app"]


def test_expired_session_receives_no_push(owner):
    SessionToken.objects.update(expires_at=timezone.now())

    create_notification(owner)

    assert list_used_channels() == ["in_app"]


def test_reading_lowers_the_unread_count(owner, owner_client):
    create_notification(owner)
    owner_client.post(f"/notifications/{create_notification(owner).id}/read")

    assert owner_client.get("/notifications/unread-count").json() == {"unread_count": 1}


def test_query_count_does_not_depend_on_the_recipient_count(portfolio, django_assert_max_num_queries):
    members = MembershipFactory.create_batch(20, portfolio=portfolio, user__is_email_verified=True)

    with django_assert_max_num_queries(5):
        send_notifications([build_sample_notification(member, "invoices") for member in members])
