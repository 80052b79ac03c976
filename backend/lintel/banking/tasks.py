from celery import shared_task

from lintel.banking.models import BankImport
from lintel.banking.services.posting import match_queued_lines
from lintel.core.tabular.jobs import enqueue_stalled_imports


@shared_task
def match_bank_import(import_id: str) -> None:
    match_queued_lines(BankImport.objects.get(id=import_id))


@shared_task
def resume_bank_imports() -> None:
    enqueue_stalled_imports(match_bank_import, BankImport.objects.all())
