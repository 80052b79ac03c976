from collections.abc import Mapping
from uuid import UUID

from django.db import transaction

from lintel.core.errors import AccessDeniedError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.portfolios import texts
from lintel.portfolios.activity import build_activity, publish_changes, record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import ActivityLog, Membership, Portfolio
from lintel.portfolios.roles import ROLE_PRESETS, Permission, Role
from lintel.users.models import User


def build_membership(
    portfolio: Portfolio, *, display_name: str, role: str, email: str = "", phone: str = ""
) -> Membership:
    """Build an unsaved membership with the preset permissions of `role`."""
    member = Membership(
        portfolio=portfolio,
        display_name=display_name,
        email=email,
        phone=phone,
        role=role,
        permissions=sorted(ROLE_PRESETS[role]),
    )
    member.search_text = member.build_search_text()
    return member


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
    record_portfolio_activity(owner, texts.PORTFOLIO_CREATED.bind_parameters(name=name))
    return owner


def save_new_member(actor: Membership, member: Membership) -> None:
    member.created_by = actor
    member.save()
    record_member_activity(actor, texts.MEMBER_ADDED.bind_parameters(name=member.display_name), member)


def lock_portfolio(portfolio_id: UUID) -> Portfolio:
    return Portfolio.objects.select_for_update(no_key=True).get(id=portfolio_id)


def lock_member(member_id: UUID) -> Membership:
    """Lock and reload the active membership with `member_id`, or raise AccessDeniedError."""
    members = Membership.objects.filter_active().select_related("portfolio")
    member = members.select_for_update(of=["self"], no_key=True).filter(id=member_id).first()
    if member is None:
        raise AccessDeniedError
    return member


def record_member_activity(actor: Membership, text: StoredText, member: Membership) -> None:
    record_member_activities(actor, {member: text})


def record_member_activities(actor: Membership, member_texts: Mapping[Membership, StoredText]) -> None:
    audiences = {
        member: Audience(member.portfolio_id, Permission.MANAGE_MEMBERS, member_ids=[member.id])
        for member in member_texts
    }
    ActivityLog.objects.bulk_create(
        build_activity(actor, text, RecordReference(RecordType.MEMBER, member.id), audiences[member])
        for member, text in member_texts.items()
    )
    publish_changes(RecordType.MEMBER, audiences.values())


def record_portfolio_activity(actor: Membership, text: StoredText) -> None:
    record_activity(
        actor,
        text,
        RecordReference(RecordType.PORTFOLIO, actor.portfolio_id),
        Audience(actor.portfolio_id, Permission.VIEW_ACTIVITY),
    )
