from itertools import islice

from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.invitations import texts
from lintel.invitations.models import Invitation
from lintel.portfolios.grants import can_manage_member
from lintel.portfolios.models import ActivityLog, Membership
from lintel.properties.models import Property, Unit
from lintel.users.link_codes import hash_link_code

MAX_BULK_INVITATION_COUNT = 1000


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


def list_uninvited_residents(
    actor: Membership, *, role: str, property: Property | None = None
) -> list[Membership]:
    """Return the present residents with `role` who have an e-mail, no login and no open invitation."""
    units = Unit.objects.filter_by_membership(actor).filter(property__archived_at=None)
    if property:
        units = units.filter(property=property)
    # A cancelled invitation or a removed login can mean a wrong address, so these need a single invitation.
    withdrawals = ActivityLog.objects.filter(
        portfolio_id=actor.portfolio_id,
        target_type=RecordType.MEMBER,
        action__in=[texts.INVITATION_REVOKED.key, texts.INVITATION_ACCEPTED.key],
    )
    members = (
        Membership.objects.filter_active()
        .filter(portfolio_id=actor.portfolio_id, role=role, user=None)
        .filter(Q(id__in=units.values("tenant_member")) | Q(id__in=units.values("owner_member")))
        .exclude(email="")
        .exclude(invitation__expires_at__gt=timezone.now())
        .exclude(id__in=withdrawals.values("target_id"))
        .select_related("portfolio")
        .order_by("id")
    )
    manageable_members = (member for member in members.iterator() if can_manage_member(actor, member))
    return list(islice(manageable_members, MAX_BULK_INVITATION_COUNT))
