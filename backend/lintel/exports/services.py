"""Signed links to a portfolio's archive. A browser can download them, whatever the archive's size."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.core import signing
from django.urls import reverse
from django.utils import timezone

from lintel.core.errors import AccessDeniedError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.exports import texts
from lintel.portfolios.activity import record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission, Role
from lintel.users.models import SessionToken

LINK_LIFETIME = timedelta(minutes=15)
SIGNING_SALT = "lintel.exports.link"


@dataclass(frozen=True)
class ExportLink:
    url: str
    expires_at: datetime


def create_export_link(actor: Membership, session: SessionToken) -> ExportLink:
    if actor.role != Role.OWNER:
        raise AccessDeniedError
    record_activity(
        actor,
        texts.PORTFOLIO_EXPORTED.bind_parameters(),
        RecordReference(RecordType.PORTFOLIO, actor.portfolio_id),
        Audience(actor.portfolio_id, Permission.MANAGE_PORTFOLIO),
    )
    token = signing.dumps([actor.id.hex, session.id.hex], salt=SIGNING_SALT)
    path = reverse("portfolio-archive", args=[token])
    return ExportLink(f"{settings.PUBLIC_URL}{path}", timezone.now() + LINK_LIFETIME)


def find_link_owner(token: str) -> Membership | None:
    """Return the creator of an unexpired link, if they are still an owner and still signed in."""
    try:
        membership_id, session_id = signing.loads(token, salt=SIGNING_SALT, max_age=LINK_LIFETIME)
    except signing.BadSignature:
        return None
    sessions = SessionToken.objects.filter(id=session_id, expires_at__gt=timezone.now())
    owners = Membership.objects.filter_active().filter(role=Role.OWNER, user__in=sessions.values("user"))
    return owners.select_related("portfolio", "user").filter(id=membership_id).first()
