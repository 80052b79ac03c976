from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.invitations import texts
from lintel.invitations.models import Invitation
from lintel.invitations.selectors import get_open_invitation
from lintel.outbox.models import DeliveryChannel
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import EmailLink, build_email, enqueue_messages
from lintel.portfolios.grants import require_manageable
from lintel.portfolios.models import Membership
from lintel.portfolios.services import lock_member, record_member_activity
from lintel.users.link_codes import LinkAction, build_link_url, generate_link_code, hash_link_code
from lintel.users.models import User

INVITATION_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class IssuedInvitation:
    invitation: Invitation
    token: str
    url: str


@transaction.atomic
def issue_invitation(actor: Membership, member: Membership, *, send_email: bool = True) -> IssuedInvitation:
    """Replace any earlier invitation of `member`."""
    member = lock_member(member.id)
    require_manageable(actor, member)
    if member.user_id:
        raise InvalidInputError(None, "already_claimed", _("This member has already joined."))

    token = generate_link_code()
    Invitation.objects.filter(member=member).delete()
    invitation = Invitation.objects.create(
        member=member,
        issued_by=actor,
        digest=hash_link_code(token),
        sent_to_email=member.email if send_email and is_channel_available(DeliveryChannel.EMAIL) else "",
        expires_at=timezone.now() + INVITATION_LIFETIME,
    )
    result = IssuedInvitation(invitation, token, build_link_url(LinkAction.JOIN, token))
    if invitation.sent_to_email:
        with translation.override(member.get_language()):
            _send_invitation(invitation, result.url)
    record_member_activity(actor, texts.INVITATION_ISSUED.bind_parameters(name=member.display_name), member)
    return result


def _send_invitation(invitation: Invitation, url: str) -> None:
    member = invitation.member
    parameters = {
        "inviter": invitation.issued_by.display_name,
        "portfolio": member.portfolio.name,
        "day_count": INVITATION_LIFETIME.days,
    }
    body = _("{inviter} has invited you to {portfolio} on Lintel. The link works once, for {day_count} days.")
    message = build_email(
        member.email,
        _("Join {portfolio} on Lintel").format_map(parameters),
        body.format_map(parameters),
        sender_name=member.portfolio.name,
        link=EmailLink(_("Accept the invitation"), url),
        recipient_name=member.display_name,
        has_secret=True,
        expires_at=invitation.expires_at,
    )
    enqueue_messages([message])


@transaction.atomic
def revoke_invitation(actor: Membership, member: Membership) -> None:
    lock_member(member.id)
    deleted_count, _counts_by_model = Invitation.objects.filter(member=member).delete()
    if deleted_count:
        text = texts.INVITATION_REVOKED.bind_parameters(name=member.display_name)
        record_member_activity(actor, text, member)


@transaction.atomic
def accept_invitation(user: User, *, invitation_token: str) -> Membership:
    member = lock_member(get_open_invitation(invitation_token).member_id)
    # Read it again under the lock: a concurrent request can have accepted or revoked it.
    get_open_invitation(invitation_token).delete()
    member.user = user
    member.email = member.email or user.email
    member.search_text = member.build_search_text()
    member.save()
    record_member_activity(member, texts.INVITATION_ACCEPTED.bind_parameters(email=user.email), member)
    return member
