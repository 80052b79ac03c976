from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.search import normalize_text
from lintel.portfolios import texts
from lintel.portfolios.activity import record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.roles import ROLE_PRESETS, TEAM_ROLES, Permission, Role
from lintel.users.models import User


def build_membership(
    portfolio: Portfolio, *, display_name: str, role: str, email: str = "", phone: str = ""
) -> Membership:
    """Build an unsaved membership with the preset permissions of `role`."""
    return Membership(
        portfolio=portfolio,
        display_name=display_name,
        email=email,
        phone=phone,
        role=role,
        permissions=sorted(ROLE_PRESETS[role]),
        search_text=normalize_text(display_name, email, phone),
    )


@transaction.atomic
def create_portfolio(
    user: User, *, name: str, type: str, base_currency: str, time_zone: str = "UTC"
) -> Membership:
    """Create a portfolio and return the owner membership of `user`."""
    portfolio = Portfolio.objects.create(
        name=name,
        type=type,
        base_currency=base_currency,
        time_zone=time_zone,
        language=user.language,
        created_by=user,
    )
    owner = build_membership(portfolio, display_name=user.display_name, role=Role.OWNER, email=user.email)
    owner.user = user
    owner.save()
    record_activity(
        owner,
        texts.PORTFOLIO_CREATED.bind_parameters(name=name),
        RecordReference(RecordType.PORTFOLIO, portfolio.id),
        Audience(portfolio.id, Permission.VIEW_ACTIVITY),
    )
    return owner


@transaction.atomic
def add_member(
    actor: Membership, *, display_name: str, role: str, email: str = "", phone: str = ""
) -> Membership:
    member = build_membership(actor.portfolio, display_name=display_name, role=role, email=email, phone=phone)
    if role in TEAM_ROLES:
        _require_grantable(actor, member)
    member.created_by = actor
    member.save()
    record_activity(
        actor,
        texts.MEMBER_ADDED.bind_parameters(name=display_name),
        RecordReference(RecordType.MEMBER, member.id),
        Audience(actor.portfolio_id, Permission.MANAGE_MEMBERS),
    )
    return member


def _require_grantable(actor: Membership, member: Membership) -> None:
    required_permissions = {Permission.MANAGE_MEMBERS, *member.permissions}
    if actor.is_property_limited or not required_permissions <= set(actor.permissions):
        raise AccessDeniedError(_("You cannot give access that you do not have yourself."))
