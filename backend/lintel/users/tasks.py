from celery import shared_task
from django.utils import timezone

from lintel.users.models import AttemptCounter, OneTimeCode, SessionToken


@shared_task
def delete_expired_tokens() -> None:
    now = timezone.now()
    SessionToken.objects.filter(expires_at__lte=now).delete()
    OneTimeCode.objects.filter(expires_at__lte=now).delete()
    AttemptCounter.objects.filter(expires_at__lte=now).delete()
