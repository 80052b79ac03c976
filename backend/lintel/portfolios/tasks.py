from celery import shared_task
from django.utils import timezone

from lintel.portfolios.models import IdempotencyRecord


@shared_task
def delete_expired_idempotency_records() -> None:
    IdempotencyRecord.objects.filter(expires_at__lte=timezone.now()).delete()
