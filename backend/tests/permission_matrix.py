"""Declarations for the permission matrix. Each app lists its endpoints in `tests/permission_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import uuid4

from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.models import Property, Unit
from lintel.properties.tests.factories import PropertyFactory, UnitFactory

OWNER = frozenset({"owner"})
MANAGERS = OWNER | {"manager"}
STAFF = frozenset({"staff"})
COOWNER = frozenset({"coowner"})
TEAM = MANAGERS | STAFF | COOWNER
TENANT = frozenset({"tenant"})
UNIT_OWNER = frozenset({"unit_owner"})
RESIDENTS = TENANT | UNIT_OWNER
VENDOR = frozenset({"vendor"})
ALL_ROLES = TEAM | RESIDENTS | VENDOR


class Scope(Enum):
    """Whom the records of a call belong to."""

    UNIT = auto()
    PROPERTY = auto()
    PORTFOLIO = auto()
    # The whole portfolio, and members who are limited to some properties are refused.
    ALL_PROPERTIES = auto()
    # `scenario.member` alone.
    MEMBER = auto()
    # The call names and returns no existing record.
    NONE = auto()
    # The same, and members who are limited to some properties are refused.
    NONE_UNLIMITED = auto()


@dataclass
class Scenario:
    """One unit and the people around it. A case creates any further records that it needs."""

    portfolio: Portfolio
    owner: Membership
    property: Property
    unit: Unit
    tenant: Membership
    unit_owner: Membership
    vendor: Membership
    member: Membership | None = None


@dataclass
class Call:
    """A request that succeeds for a permitted member."""

    pk: object = None
    body: dict | None = None
    query: dict | None = None
    # For lists and reports: a value that a response contains only if it reveals the scenario's records.
    marker: object = None
    format: str = "json"
    path_parameters: dict = field(default_factory=dict)


@dataclass
class PermissionCase:
    roles: frozenset
    scope: Scope
    build_call: Callable[[Scenario], Call]


CASES: dict[str, PermissionCase] = {}
# Endpoints that take a token but no membership, and endpoints that take no session token.
USER_ENDPOINTS: set[str] = set()
PUBLIC_ENDPOINTS: set[str] = set()


def register_case(endpoint, roles, scope=Scope.UNIT):
    """Declare that exactly `roles` may make the decorated function's call on their own records."""

    def register_builder(build_call):
        CASES[endpoint] = PermissionCase(roles, scope, build_call)
        return build_call

    return register_builder


def create_scenario(owner, property=None):
    portfolio = owner.portfolio
    property = property or PropertyFactory(portfolio=portfolio, name=f"Property {uuid4().hex[:8]}")
    tenant, unit_owner, vendor = (
        MembershipFactory(portfolio=portfolio, role=role) for role in ("tenant", "unit_owner", "vendor")
    )
    unit = UnitFactory(property=property, tenant_member=tenant, owner_member=unit_owner)
    return Scenario(portfolio, owner, property, unit, tenant, unit_owner, vendor, member=tenant)
