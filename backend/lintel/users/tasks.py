from celery import shared_task
from django.utils import timezone

from lintel.users.models import SessionToken


@shared_task
def delete_expired_tokens() -> None:
    SessionToken.objects.filter(expires_at__lte=timezone.now()).delete()
