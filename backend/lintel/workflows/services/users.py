from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.invitations.models import Invitation
from lintel.portfolios import texts
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import TEAM_ROLES
from lintel.portfolios.selectors import is_last_owner
from lintel.portfolios.services import lock_member, lock_portfolio, record_member_activity
from lintel.properties.models import Property
from lintel.users.models import User
from lintel.users.services.passwords import require_password
from lintel.workflows.services.members import end_access
from lintel.workflows.services.properties import archive_property


def delete_user(user: User, *, password: str) -> None:
    """Delete the login. Each portfolio keeps its own records, with the member's name on them."""
    require_password(user, password)
    with transaction.atomic():
        for member in user.memberships.filter_active().order_by("portfolio_id"):
            lock_portfolio(member.portfolio_id)
            _end_membership(lock_member(member.id))
        user.delete()


def _end_membership(member: Membership) -> None:
    if is_last_owner(member):
        _close_portfolio(member)
    end_access(member, member)
    record_member_activity(member, texts.MEMBER_LEFT.bind_parameters(), member)


def _close_portfolio(owner: Membership) -> None:
    """Stop the billing of a portfolio that nobody will run, or raise if a team member could take it over."""
    team = Membership.objects.filter_active().filter(portfolio=owner.portfolio, role__in=TEAM_ROLES)
    if team.exclude(user=None).exclude(user=owner.user_id).exists():
        message = _("You are the only owner of {name}. Transfer its ownership first.")
        raise InvalidInputError(None, "last_owner", message.format(name=owner.portfolio.name))
    Invitation.objects.filter(member__portfolio=owner.portfolio).delete()
    for property in Property.objects.filter(portfolio=owner.portfolio):
        archive_property(owner, property)
