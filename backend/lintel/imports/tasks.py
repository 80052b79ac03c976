from uuid import UUID

from celery import shared_task

from lintel.core.tabular.jobs import enqueue_stalled_imports
from lintel.imports.models import UnitImport
from lintel.imports.services import finish_unit_import


@shared_task
def run_unit_import(import_id: str) -> None:
    finish_unit_import(UUID(import_id))


@shared_task
def resume_unit_imports() -> None:
    enqueue_stalled_imports(run_unit_import, UnitImport.objects.all())
