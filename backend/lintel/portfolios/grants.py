"""The rule that nobody gives, changes or takes away access that they lack themselves."""

from collections.abc import Collection, Iterable
from uuid import UUID

from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import (
    LIMITABLE_ROLES,
    PREREQUISITES,
    RESIDENT_ROLES,
    ROLE_PRESETS,
    TEAM_PERMISSIONS,
    Permission,
    Role,
)

# The team permissions that reach everything a self-service permission reaches.
TEAM_EQUIVALENTS: dict[str, set[str]] = {
    Permission.VIEW_OWN_ACCOUNT: {
        Permission.VIEW_PROPERTIES,
        Permission.VIEW_BILLING,
        Permission.VIEW_LEASES,
    },
    Permission.REQUEST_MAINTENANCE: {Permission.VIEW_MAINTENANCE, Permission.MANAGE_MAINTENANCE},
    Permission.PERFORM_JOBS: {Permission.VIEW_MAINTENANCE, Permission.MANAGE_MAINTENANCE},
}


def can_grant_access(
    actor: Membership, role: str, permissions: Iterable[str], property_ids: Collection[UUID] | None
) -> bool:
    """`property_ids` is None for access to every present and future property."""
    required_permissions = {Permission.MANAGE_MEMBERS.value}.union(
        *(TEAM_EQUIVALENTS.get(permission, {permission}) for permission in permissions)
    )
    if actor.removed_at or not required_permissions <= set(actor.permissions):
        return False
    if role == Role.OWNER and actor.role != Role.OWNER:
        return False
    if property_ids is None:
        return not actor.is_property_limited
    return all(map(actor.can_access_property, property_ids))


def can_manage_member(actor: Membership, member: Membership) -> bool:
    property_ids = _list_reachable_property_ids(member) if actor.is_property_limited else None
    return can_grant_access(actor, member.role, member.permissions, property_ids)


def require_manageable(actor: Membership, member: Membership) -> None:
    if not can_manage_member(actor, member):
        raise AccessDeniedError(_("You cannot give or change access that you do not have yourself."))


def resolve_permissions(role: str, chosen_permissions: Collection[str] | None = None) -> list[str]:
    """Validate `chosen_permissions` for `role`. Without them, return the role's preset."""
    permissions: set[str] = set(ROLE_PRESETS[role] if chosen_permissions is None else chosen_permissions)
    is_valid = (
        permissions <= TEAM_PERMISSIONS if role in LIMITABLE_ROLES else permissions == ROLE_PRESETS[role]
    )
    if not is_valid:
        raise InvalidInputError("permissions", "wrong_role", _("These permissions do not fit this role."))
    if any(PREREQUISITES.get(permission, set()) - permissions for permission in permissions):
        message = _("A member must be able to see what they can change.")
        raise InvalidInputError("permissions", "missing_prerequisite", message)
    return sorted(permissions)


def _list_reachable_property_ids(member: Membership) -> Collection[UUID] | None:
    if member.role in RESIDENT_ROLES:
        relations = (member.rented_units, member.owned_units, member.billing_accounts)
        return {
            property_id for rows in relations for property_id in rows.values_list("property_id", flat=True)
        }
    return member.permitted_property_ids if member.is_property_limited else None
