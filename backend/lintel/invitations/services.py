from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.invitations import texts
from lintel.invitations.models import Invitation
from lintel.invitations.selectors import get_open_invitation, list_uninvited_residents
from lintel.outbox.models import DeliveryChannel, OutgoingMessage
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import EmailLink, build_email, enqueue_messages, require_email_channel
from lintel.portfolios.grants import require_manageable
from lintel.portfolios.models import Membership
from lintel.portfolios.services import lock_member, record_member_activities, record_member_activity
from lintel.properties.models import Property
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
    sends_email = send_email and is_channel_available(DeliveryChannel.EMAIL)
    return _replace_invitations(actor, [member], sends_email=sends_email)[0]


@transaction.atomic
def invite_residents(actor: Membership, *, role: str, property: Property | None = None) -> int:
    """E-mail an invitation to each member of `list_uninvited_residents`, and return their count."""
    require_email_channel()
    member_ids = {member.id for member in list_uninvited_residents(actor, role=role, property=property)}
    list(Membership.objects.filter(id__in=member_ids).order_by("id").select_for_update(no_key=True))
    # List them again under the lock: a concurrent request can have invited or edited them.
    members = [
        member
        for member in list_uninvited_residents(actor, role=role, property=property)
        if member.id in member_ids
    ]
    return len(_replace_invitations(actor, members, sends_email=True))


def _replace_invitations(
    actor: Membership, members: Sequence[Membership], *, sends_email: bool
) -> list[IssuedInvitation]:
    results, messages = [], []
    for member in members:
        token = generate_link_code()
        url = build_link_url(LinkAction.JOIN, token)
        invitation = Invitation(
            member=member,
            issued_by=actor,
            digest=hash_link_code(token),
            sent_to_email=member.email if sends_email else "",
            expires_at=timezone.now() + INVITATION_LIFETIME,
        )
        results.append(IssuedInvitation(invitation, token, url))
        if invitation.sent_to_email:
            with translation.override(member.get_language()):
                messages.append(_build_invitation_email(invitation, url, is_bulk=len(members) > 1))
    Invitation.objects.filter(member__in=members).delete()
    Invitation.objects.bulk_create(result.invitation for result in results)
    enqueue_messages(messages)
    record_member_activities(
        actor,
        {member: texts.INVITATION_ISSUED.bind_parameters(name=member.display_name) for member in members},
    )
    return results


def _build_invitation_email(invitation: Invitation, url: str, *, is_bulk: bool) -> OutgoingMessage:
    member = invitation.member
    parameters = {
        "inviter": invitation.issued_by.display_name,
        "portfolio": member.portfolio.name,
        "day_count": INVITATION_LIFETIME.days,
    }
    body = _("{inviter} has invited you to {portfolio} on Lintel. The link works once, for {day_count} days.")
    return build_email(
        member.email,
        _("Join {portfolio} on Lintel").format_map(parameters),
        body.format_map(parameters),
        sender_name=member.portfolio.name,
        link=EmailLink(_("Accept the invitation"), url),
        recipient_name=member.display_name,
        has_secret=True,
        is_bulk=is_bulk,
        expires_at=invitation.expires_at,
    )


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
