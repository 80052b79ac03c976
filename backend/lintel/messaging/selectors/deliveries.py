from collections import Counter
from collections.abc import Iterable

from django.db.models import QuerySet

from lintel.messaging.choices import RecipientStatus
from lintel.messaging.models import Announcement, Delivery

COUNT_COLUMNS = ("pending_count", "sent_count", "failed_count", "skipped_count")
# The app polls the counts. Above this size it gets those that the worker stored last.
MAX_LIVE_RECIPIENT_COUNT = 1000


def refresh_counts(announcements: Iterable[Announcement]) -> None:
    """Assign, without saving, the present counts of those `announcements` that are still being delivered."""
    unfinished_announcements = [announcement for announcement in announcements if announcement.pending_count]
    if not unfinished_announcements:
        return
    rows = Delivery.objects.filter(announcement__in=unfinished_announcements).count_by_status()
    counts = Counter({(announcement_id, status): count for announcement_id, status, count in rows})
    for announcement in unfinished_announcements:
        announcement.sent_count = counts[announcement.id, RecipientStatus.SENT]
        announcement.failed_count = counts[announcement.id, RecipientStatus.FAILED]
        announcement.skipped_count = counts[announcement.id, RecipientStatus.SKIPPED]
        finished_count = announcement.sent_count + announcement.failed_count + announcement.skipped_count
        announcement.pending_count = (
            announcement.recipient_count * len(announcement.channels) - finished_count
        )


def refresh_small_announcements(announcements: Iterable[Announcement]) -> None:
    refresh_counts(item for item in announcements if item.recipient_count <= MAX_LIVE_RECIPIENT_COUNT)


def list_deliveries(announcement: Announcement, status: str | None = None) -> QuerySet[Delivery]:
    deliveries = Delivery.objects.filter(announcement=announcement)
    deliveries = deliveries.filter_by_status(status) if status else deliveries.annotate_status()
    return deliveries.annotate_details().order_by("id")
