from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.invitations.models import Invitation
from lintel.portfolios.grants import can_manage_member
from lintel.users.link_codes import hash_link_code


def get_open_invitation(invitation_token: str) -> Invitation:
    invitation = (
        Invitation.objects.filter(digest=hash_link_code(invitation_token), expires_at__gt=timezone.now())
        .select_related("member__portfolio", "issued_by")
        .first()
    )
    # The access of the issuer or the member can have changed since the invitation was issued.
    if invitation is None or not can_manage_member(invitation.issued_by, invitation.member):
        raise InvalidInputError(
            "invitation_token",
            "invalid_invitation",
            _("This invitation is not valid. It may be used, cancelled or expired. Ask for a new one."),
        )
    return invitation
