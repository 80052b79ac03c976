from django.db.models import Q

from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import TEAM_ROLES, Role


def list_audience_members(audience: Audience) -> list[Membership]:
    candidates = Membership.objects.filter_active().filter(
        Q(role__in=TEAM_ROLES) | Q(id__in=audience.member_ids), portfolio_id=audience.portfolio_id
    )
    return list(filter(audience.includes_member, candidates.select_related("user", "portfolio")))


def is_last_owner(member: Membership) -> bool:
    """An owner who has not joined does not count, since they cannot run the portfolio."""
    owners = Membership.objects.filter_active().filter(portfolio=member.portfolio_id, role=Role.OWNER)
    return member.role == Role.OWNER and not owners.exclude(user=None).exclude(id=member.id).exists()
