from django.db.models import Q

from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import TEAM_ROLES


def list_audience_members(audience: Audience) -> list[Membership]:
    candidates = Membership.objects.filter_active().filter(
        Q(role__in=TEAM_ROLES) | Q(id__in=audience.member_ids), portfolio_id=audience.portfolio_id
    )
    return list(filter(audience.includes_member, candidates.select_related("user", "portfolio")))
