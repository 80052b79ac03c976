from django.db import models
from django.utils.translation import gettext_lazy as _


class Role(models.TextChoices):
    OWNER = "owner", _("Owner")
    MANAGER = "manager", _("Manager")
    STAFF = "staff", _("Staff")
    COOWNER = "coowner", _("Co-owner")
    VENDOR = "vendor", _("Vendor")
    TENANT = "tenant", _("Tenant")
    UNIT_OWNER = "unit_owner", _("Unit owner")


class Permission(models.TextChoices):
    VIEW_PROPERTIES = "view_properties"
    MANAGE_PROPERTIES = "manage_properties"
    VIEW_BILLING = "view_billing"
    MANAGE_BILLING = "manage_billing"
    RECORD_PAYMENTS = "record_payments"
    VIEW_FINANCES = "view_finances"
    MANAGE_FINANCES = "manage_finances"
    VIEW_MAINTENANCE = "view_maintenance"
    MANAGE_MAINTENANCE = "manage_maintenance"
    APPROVE_QUOTES = "approve_quotes"
    VIEW_LEASES = "view_leases"
    MANAGE_LEASES = "manage_leases"
    SEND_MESSAGES = "send_messages"
    VIEW_DEVICES = "view_devices"
    CONTROL_DEVICES = "control_devices"
    MANAGE_DEVICES = "manage_devices"
    USE_ASSISTANT = "use_assistant"
    MANAGE_MEMBERS = "manage_members"
    VIEW_ACTIVITY = "view_activity"
    MANAGE_PORTFOLIO = "manage_portfolio"

    # Self-service permissions, which reach only the member's own records.
    VIEW_OWN_ACCOUNT = "view_own_account"
    REQUEST_MAINTENANCE = "request_maintenance"
    PERFORM_JOBS = "perform_jobs"


TEAM_ROLES = frozenset({Role.OWNER, Role.MANAGER, Role.STAFF, Role.COOWNER})
LIMITABLE_ROLES = TEAM_ROLES - {Role.OWNER}
RESIDENT_ROLES = frozenset({Role.TENANT, Role.UNIT_OWNER})

RESIDENT_PERMISSIONS = frozenset({Permission.VIEW_OWN_ACCOUNT, Permission.REQUEST_MAINTENANCE})
VENDOR_PERMISSIONS = frozenset({Permission.PERFORM_JOBS})
TEAM_PERMISSIONS = frozenset(Permission) - RESIDENT_PERMISSIONS - VENDOR_PERMISSIONS

# Each of these jobs involves choosing or adding a tenant, an owner or a vendor.
CONTACT_PERMISSIONS = (
    Permission.MANAGE_MEMBERS,
    Permission.MANAGE_PROPERTIES,
    Permission.MANAGE_BILLING,
    Permission.MANAGE_LEASES,
    Permission.MANAGE_MAINTENANCE,
)

# The permissions without which each of these cannot be used. A form that chooses a property or a unit
# needs VIEW_PROPERTIES.
PREREQUISITES: dict[str, set[Permission]] = {
    Permission.MANAGE_PROPERTIES: {Permission.VIEW_PROPERTIES},
    Permission.MANAGE_BILLING: {Permission.VIEW_BILLING, Permission.VIEW_PROPERTIES},
    Permission.RECORD_PAYMENTS: {Permission.VIEW_BILLING},
    Permission.MANAGE_FINANCES: {Permission.VIEW_FINANCES, Permission.VIEW_PROPERTIES},
    Permission.MANAGE_MAINTENANCE: {Permission.VIEW_MAINTENANCE, Permission.VIEW_PROPERTIES},
    Permission.APPROVE_QUOTES: {Permission.VIEW_MAINTENANCE},
    Permission.MANAGE_LEASES: {Permission.VIEW_LEASES, Permission.VIEW_PROPERTIES},
    Permission.CONTROL_DEVICES: {Permission.VIEW_DEVICES},
    Permission.MANAGE_DEVICES: {Permission.VIEW_DEVICES, Permission.VIEW_PROPERTIES},
}

ROLE_PRESETS: dict[str, frozenset[Permission]] = {
    Role.OWNER: TEAM_PERMISSIONS,
    Role.MANAGER: TEAM_PERMISSIONS - {Permission.MANAGE_PORTFOLIO},
    Role.STAFF: frozenset(
        {
            Permission.VIEW_PROPERTIES,
            Permission.VIEW_BILLING,
            Permission.RECORD_PAYMENTS,
            Permission.VIEW_MAINTENANCE,
            Permission.MANAGE_MAINTENANCE,
            Permission.VIEW_LEASES,
            Permission.VIEW_DEVICES,
            Permission.CONTROL_DEVICES,
        }
    ),
    Role.COOWNER: frozenset(
        {
            Permission.VIEW_PROPERTIES,
            Permission.VIEW_BILLING,
            Permission.VIEW_FINANCES,
            Permission.VIEW_MAINTENANCE,
            Permission.APPROVE_QUOTES,
            Permission.VIEW_LEASES,
            Permission.USE_ASSISTANT,
        }
    ),
    Role.VENDOR: VENDOR_PERMISSIONS,
    Role.TENANT: RESIDENT_PERMISSIONS,
    Role.UNIT_OWNER: RESIDENT_PERMISSIONS,
}
