"""Announcements with each delivery result, reminder rules, a reminder and a template."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Any

from lintel.messaging.models import Announcement, Delivery, InboxMessage
from lintel.messaging.services.announcements import send_announcement
from lintel.messaging.services.delivery import deliver_next_batch
from lintel.messaging.services.inbox import mark_messages_read
from lintel.messaging.services.reminders import send_automatic_reminders
from lintel.messaging.services.settings import create_template, set_reminder_rule
from lintel.outbox.models import DeliveryStatus, FailureReason, OutgoingMessage
from lintel.portfolios.models import Membership
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

CHANNELS = ["in_app", "email"]
REFUSED_ADDRESS = "amara.obi@example.com"


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    owner = portfolios.rental_owner
    tenant = portfolios.rental_members["tenant"]
    events_by_age: dict[timedelta, Callable[[], object]] = {
        timedelta(days=45): partial(_configure_messages, owner),
        timedelta(days=36): partial(
            _send_announcement,
            owner,
            audience="all",
            subject="New recycling collection day",
            body="Dear {{name}},\n\nFrom next week, recycling is collected on Thursdays. "
            "Please put the green bins out on Wednesday evening.\n\nThank you,\nOlivia",
        ),
        timedelta(days=34): partial(mark_messages_read, tenant, InboxMessage.objects.filter(member=tenant)),
        timedelta(days=11): partial(
            _send_announcement,
            owner,
            audience="vendors",
            subject="Collecting keys",
            body="Keys for all our buildings are now kept at the Mill Court office, open from 8 to 5.",
        ),
        timedelta(days=1): partial(
            _send_announcement,
            portfolios.rental_members["manager"],
            refused_address=REFUSED_ADDRESS,
            audience="property",
            property=portfolios.rental_units["Mill Court 1A"].property,
            subject="Water off on Tuesday morning",
            body="Dear {{name}},\n\nThe water in {{unit}} will be off from 9 to 12 on Tuesday "
            "while we clean the roof tank.",
        ),
    }
    for age, event in events_by_age.items():
        timeline.schedule_before_now(age, event)
    timeline.schedule_on(timeline.today.replace(day=1), partial(_send_reminders, owner), hour=11)


def _configure_messages(owner: Membership) -> None:
    for kind, day_count in (("before_due", 3), ("on_due", 0), ("after_due", 3)):
        set_reminder_rule(owner, kind=kind, day_count=day_count, is_enabled=True, channels=CHANNELS)
    create_template(
        owner,
        name="Parcel",
        channel="sms",
        body="Hello {{name}}, a parcel for {{unit}} is at the office.",
    )


def _send_announcement(sender: Membership, refused_address: str = "", **fields: Any) -> None:
    _complete_delivery(send_announcement(sender, channels=CHANNELS, **fields), refused_address)


def _send_reminders(owner: Membership) -> None:
    send_automatic_reminders(owner.portfolio_id)
    for reminder in Announcement.objects.filter(pending_count__gt=0):
        _complete_delivery(reminder)


def _complete_delivery(announcement: Announcement, refused_address: str = "") -> None:
    """Record each delivery's result without sending it."""
    deliver_next_batch(announcement.id)
    deliveries = Delivery.objects.filter(announcement=announcement)
    messages = OutgoingMessage.objects.filter(id__in=deliveries.values("outgoing_message"))
    messages.update(status=DeliveryStatus.SENT)
    messages.filter(recipient_address=refused_address).update(
        status=DeliveryStatus.FAILED, failure_reason=FailureReason.RECIPIENT_REFUSED
    )
    deliver_next_batch(announcement.id)
