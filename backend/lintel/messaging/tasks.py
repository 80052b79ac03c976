from uuid import UUID

from celery import shared_task

from lintel.messaging.models import Announcement, ReminderRule
from lintel.messaging.services.announcements import deliver_announcement
from lintel.messaging.services.reminders import send_automatic_reminders
from lintel.portfolios.jobs import enqueue_per_portfolio


@shared_task
def review_pending_announcements() -> None:
    """Resume announcements whose task was lost, and store the counts of those in the outbox."""
    for announcement_id in Announcement.objects.filter(pending_count__gt=0).values_list("id", flat=True):
        deliver_announcement.delay(str(announcement_id))


@shared_task
def send_due_reminders() -> None:
    enqueue_per_portfolio(send_portfolio_reminders, ReminderRule.objects.filter(is_enabled=True))


@shared_task
def send_portfolio_reminders(portfolio_id: str) -> None:
    send_automatic_reminders(UUID(portfolio_id))
