from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from django.db import transaction
from django.utils import timezone
from django.utils.translation import ngettext
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from lintel.core.tokens import hash_token
from lintel.users.models import AttemptCounter


class TooManyAttemptsError(Throttled):
    def __init__(self, retry_delay: timedelta) -> None:
        minute_count = ceil(retry_delay.total_seconds() / 60)
        message = ngettext(
            "Too many attempts. Try again in {count} minute.",
            "Too many attempts. Try again in {count} minutes.",
            minute_count,
        )
        super().__init__(detail=message.format(count=minute_count))
        # Set after construction, since DRF would otherwise append its own sentence to `detail`.
        self.wait = ceil(retry_delay.total_seconds())


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def lock_counter(self, subject: str) -> AttemptCounter:
        """Lock the counter of `subject` until the transaction ends. Raise if it has no attempts left."""
        now = timezone.now()
        counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
            key=self._build_key(subject), defaults={"expires_at": now + self.window}
        )
        if counter.expires_at <= now:
            counter.attempt_count = 0
            counter.expires_at = now + self.window
        if counter.attempt_count >= self.max_attempt_count:
            raise TooManyAttemptsError(counter.expires_at - now)
        return counter

    @transaction.atomic
    def require_attempts_left(self, subject: str) -> None:
        self.lock_counter(subject)

    @transaction.atomic
    def record_attempt(self, subject: str) -> None:
        counter = self.lock_counter(subject)
        counter.attempt_count += 1
        counter.save()

    def reset_counter(self, subject: str) -> None:
        AttemptCounter.objects.filter(key=self._build_key(subject)).update(attempt_count=0)

    def _build_key(self, subject: str) -> str:
        return hash_token(f"{self.name}:{subject}")


PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_failures", 10, timedelta(minutes=15))
CODES_PER_RECIPIENT = RateLimit("recipient_codes", 5, timedelta(hours=1))
CODES_PER_USER = RateLimit("user_codes", 10, timedelta(hours=1))
# A whole office can share one client address, so these limits are high and ignore successful sign-ins.
FAILURES_PER_CLIENT = RateLimit("client_failures", 300, timedelta(minutes=10))
CODES_PER_CLIENT = RateLimit("client_codes", 300, timedelta(minutes=10))
REGISTRATIONS_PER_CLIENT = RateLimit("client_registrations", 2000, timedelta(minutes=10))


def get_client_address(request: Request) -> str:
    return BaseThrottle().get_ident(request)
