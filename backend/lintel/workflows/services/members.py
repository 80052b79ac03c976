"""Changes to a member that also affect their properties, units, invitation or billing."""

from collections.abc import Collection, Sequence
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.billing.choices import PayerRole
from lintel.billing.services.accounts import reindex_accounts
from lintel.billing.services.payers import replace_payer
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.documents.services.documents import reindex_documents
from lintel.invitations.services import revoke_invitation
from lintel.leases.services.drafts import reindex_leases
from lintel.maintenance.services.references import reindex_member_work_orders, release_vendor
from lintel.portfolios import texts
from lintel.portfolios.grants import require_manageable, resolve_permissions
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import LIMITABLE_ROLES, RESIDENT_ROLES, TEAM_ROLES, Permission, Role
from lintel.portfolios.selectors import is_last_owner
from lintel.portfolios.services import (
    build_membership,
    lock_member,
    lock_portfolio,
    record_member_activity,
    save_new_member,
)
from lintel.properties.models import Property, PropertyAccess, Unit
from lintel.properties.services.units import reindex_units
from lintel.workflows.selectors.members import holds_unit, list_held_units

CONTACT_FIELDS = ("display_name", "email", "phone")


@transaction.atomic
def create_member(
    actor: Membership,
    *,
    permissions: Collection[str] | None = None,
    properties: Sequence[Property] | None = None,
    unit: Unit | None = None,
    **fields: Any,
) -> Membership:
    """Add a member. With `unit`, they become its tenant or owner today."""
    member = build_membership(actor.portfolio, **fields)
    member.permissions = resolve_permissions(member.role, permissions)
    save_new_member(actor, member)
    if properties is not None:
        _limit_properties(member, properties)
    if member.role in TEAM_ROLES:
        require_manageable(actor, member)
    if unit:
        _assign_unit(actor, member, unit)
    return member


@transaction.atomic
def edit_member(actor: Membership, member: Membership, **changes: Any) -> None:
    """A new `role` brings its preset unless `permissions` is given. `properties` is None for all."""
    actor, member = _lock_members(actor, member)
    require_manageable(actor, member)
    previous_name, previous_access = member.display_name, _get_access(member)
    role = changes.get("role", member.role)
    if role != member.role or changes.get("email", member.email) != member.email:
        revoke_invitation(actor, member)

    if role != member.role:
        if member.role == Role.VENDOR:
            release_vendor(actor, member)
        _change_role(member, role)
    if "permissions" in changes:
        member.permissions = resolve_permissions(role, changes["permissions"])
    if "properties" in changes:
        _limit_properties(member, changes["properties"])
    for field in changes.keys() & CONTACT_FIELDS:
        setattr(member, field, changes[field])
    member.search_text = member.build_search_text()
    member.save()
    require_manageable(actor, member)

    if member.display_name != previous_name:
        reindex_units(list_held_units(member))
        reindex_accounts(member.billing_accounts.all())
        reindex_member_work_orders(member)
        reindex_leases(member.leases.all())
        reindex_documents(member.documents.all())
    template = texts.MEMBER_EDITED if _get_access(member) == previous_access else texts.ACCESS_CHANGED
    record_member_activity(actor, template.bind_parameters(name=member.display_name), member)


@transaction.atomic
def transfer_ownership(actor: Membership, member: Membership) -> None:
    """Make `member` an owner and `actor` a manager."""
    actor, member = _lock_members(actor, member)
    if actor.role != Role.OWNER:
        raise AccessDeniedError
    if member == actor or member.role not in TEAM_ROLES or member.user_id is None:
        raise InvalidInputError(None, "invalid_new_owner", _("Choose another team member who has joined."))
    _change_role(member, Role.OWNER)
    _change_role(actor, Role.MANAGER)
    record_member_activity(
        actor, texts.OWNERSHIP_TRANSFERRED.bind_parameters(name=member.display_name), member
    )


@transaction.atomic
def remove_member(actor: Membership, member: Membership) -> None:
    actor, member = _lock_members(actor, member)
    require_manageable(actor, member)
    _require_other_owner(member)
    if member.user_id is None and holds_unit(member):
        message = _("{name} is still on a unit. Change the unit's tenant or owner first.")
        raise InvalidInputError(None, "holds_unit", message.format(name=member.display_name))
    revoke_invitation(actor, member)
    end_access(actor, member)
    record_member_activity(actor, texts.MEMBER_REMOVED.bind_parameters(name=member.display_name), member)


@transaction.atomic
def leave_portfolio(member: Membership) -> None:
    [member] = _lock_members(member)
    _require_other_owner(member)
    end_access(member, member)
    record_member_activity(member, texts.MEMBER_LEFT.bind_parameters(), member)


def end_access(actor: Membership, member: Membership) -> None:
    """A member who holds a unit loses only their login, since the unit is still billed to them."""
    member.notifications.all().delete()
    if holds_unit(member):
        member.update_fields(user=None)
    else:
        member.update_fields(removed_at=timezone.now())
    if member.role == Role.VENDOR:
        release_vendor(actor, member)


def _lock_members(*members: Membership) -> list[Membership]:
    # The portfolio lock stops two owners from demoting or removing each other at once.
    lock_portfolio(members[0].portfolio_id)
    return [lock_member(member.id) for member in members]


def _get_access(member: Membership) -> tuple[object, ...]:
    return member.role, set(member.permissions), member.is_property_limited, member.permitted_property_ids


def _require_other_owner(member: Membership) -> None:
    if is_last_owner(member):
        message = _("A portfolio needs an owner. Make someone else an owner first.")
        raise InvalidInputError(None, "last_owner", message)


def _change_role(member: Membership, role: str) -> None:
    _require_other_owner(member)
    if role not in RESIDENT_ROLES and (holds_unit(member) or member.billing_accounts.exists()):
        message = _("{name} has a unit or an account here. Add them a second time, with the other role.")
        raise InvalidInputError("role", "has_account", message.format(name=member.display_name))
    member.update_fields(role=role, permissions=resolve_permissions(role))
    if role not in LIMITABLE_ROLES:
        _limit_properties(member, None)


def _limit_properties(member: Membership, properties: Sequence[Property] | None) -> None:
    if properties is not None and member.role not in LIMITABLE_ROLES:
        raise InvalidInputError(
            "properties", "not_limitable", _("This role cannot be limited to properties.")
        )
    member.property_accesses.all().delete()
    accesses = [PropertyAccess(membership=member, property=property) for property in properties or ()]
    PropertyAccess.objects.bulk_create(accesses)
    member.update_fields(is_property_limited=properties is not None)
    member.permitted_property_ids = frozenset(access.property_id for access in accesses)


def _assign_unit(actor: Membership, member: Membership, unit: Unit) -> None:
    if not actor.has_permission(Permission.MANAGE_PROPERTIES):
        raise AccessDeniedError
    if member.role not in RESIDENT_ROLES:
        raise InvalidInputError("unit", "not_resident", _("Only a tenant or a unit owner can have a unit."))
    payer_role = PayerRole.TENANT if member.role == Role.TENANT else PayerRole.OWNER
    replace_payer(actor, unit, payer_role, member, None)
