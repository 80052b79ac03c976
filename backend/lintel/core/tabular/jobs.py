"""What every importer stores about one imported file."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Task
from django.db import connection, models
from django.utils import timezone

from lintel.core.tabular.choices import ImportStatus
from lintel.core.tabular.table import SavedLayouts

# An import with more rows to process runs in a worker.
MAX_INLINE_ROW_COUNT = 300
IMPORT_BATCH_SIZE = 500
STALL_TIMEOUT = timedelta(minutes=2)


class ImportJob(models.Model):
    file_name = models.CharField()
    status = models.CharField(choices=ImportStatus, default=ImportStatus.RUNNING)
    total_count = models.PositiveIntegerField()
    processed_count = models.PositiveIntegerField(default=0)
    # Blank for a format that has no columns.
    layout_digest = models.CharField(blank=True)
    layout = models.JSONField(default=dict)

    class Meta:
        abstract = True


def load_saved_layouts(imports: models.QuerySet[Any]) -> SavedLayouts:
    """Return the latest layout among `imports` for each set of headings."""
    latest_imports = imports.order_by("layout_digest", "-id").distinct("layout_digest")
    return dict(latest_imports.values_list("layout_digest", "layout"))


def lock_imports(model: type[ImportJob], portfolio_id: UUID) -> None:
    """Serialise a portfolio's imports of one kind until commit, without blocking its other writes."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"{model.__name__}:{portfolio_id}"]
        )


def enqueue_stalled_imports(task: "Task[Any, Any]", imports: models.QuerySet[Any]) -> None:
    """Queue `task(import_id)` again for each of `imports` whose first task was lost or interrupted."""
    stalled_imports = imports.filter(
        status=ImportStatus.RUNNING, created_at__lt=timezone.now() - STALL_TIMEOUT
    )
    for import_id in stalled_imports.values_list("id", flat=True):
        task.delay(str(import_id))
