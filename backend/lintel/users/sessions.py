from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from lintel.core.tokens import generate_token, hash_token
from lintel.users.events import publish_access_change
from lintel.users.models import SessionToken, User

IDLE_TIMEOUT = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(hours=1)


def create_session(user: User, device_name: str = "") -> str:
    """Store a new session for `user` and return its token."""
    token = generate_token()
    now = timezone.now()
    SessionToken.objects.create(
        user=user,
        digest=hash_token(token),
        device_name=device_name,
        last_used_at=now,
        expires_at=now + IDLE_TIMEOUT,
    )
    return token


def resume_session(token: str) -> SessionToken | None:
    """Return the unexpired session of `token`, extending its expiry at most once per RENEWAL_INTERVAL."""
    now = timezone.now()
    sessions = SessionToken.objects.filter(digest=hash_token(token), expires_at__gt=now)
    session = sessions.select_related("user").first()
    if session and now - session.last_used_at > RENEWAL_INTERVAL:
        sessions.update(last_used_at=now, expires_at=now + IDLE_TIMEOUT)
    return session


def revoke_sessions(sessions: QuerySet[SessionToken]) -> None:
    """Delete `sessions` and close their WebSockets."""
    user_ids = set(sessions.values_list("user_id", flat=True))
    sessions.delete()
    for user_id in user_ids:
        publish_access_change(user_id)
