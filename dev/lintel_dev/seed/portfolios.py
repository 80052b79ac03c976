"""One portfolio of each type, and the rental portfolio's buildings and people."""

from collections.abc import Iterator
from dataclasses import dataclass

from lintel.core.search import normalize_text
from lintel.portfolios.models import Membership
from lintel.portfolios.services import create_portfolio
from lintel.properties.models import Unit
from lintel.properties.services.properties import create_property
from lintel.properties.services.units import create_units, update_unit
from lintel.properties.unit_labels import UnitLabel, generate_unit_labels
from lintel.workflows.services.members import create_member
from lintel_dev.seed.logins import attach_login, get_or_create_login
from lintel_dev.seed.names import generate_names

# Units whose tenant is not a generated name. None marks a vacant unit.
NAMED_TENANTS = {
    "Mill Court 1A": "Tomás Ferreira",
    "Mill Court 1D": None,
    "Mill Court 2A": "Amara Obi",
    "Mill Court 2D": "Jonas Weber",
    "Mill Court 3B": "Nadia Karim",
    "Mill Court 4B": "Mei Lin",
    "Mill Court 5C": None,
    "Quay House 3B": None,
    "Market Row S1": "Northside Pharmacy",
    "Market Row S2": "Quay Bakery",
    "Market Row S3": "Atelier Nord",
}
TEAM_LOGINS = {
    "manager": "Marcus Hale",
    "staff": "Sam Okafor",
    "coowner": "Clara Voss",
    "vendor": "Brook Plumbing",
}
PAYMENT_INSTRUCTIONS = "Bank transfer to Riverside Holdings\nIBAN IE29 AIBK 9311 5212 3456 78"


@dataclass(frozen=True)
class SeedPortfolios:
    """The owner membership of each portfolio, and the records of the rental one."""

    rental_owner: Membership
    association_owner: Membership
    developer_owner: Membership
    # Keyed by full label, such as "Mill Court 3B".
    rental_units: dict[str, Unit]
    # The members who have a test login, keyed by role.
    rental_members: dict[str, Membership]


def create_portfolios() -> SeedPortfolios:
    rental_owner = create_portfolio(
        get_or_create_login("owner", "Olivia Brennan"),
        name="Riverside Holdings",
        type="rental",
        base_currency="EUR",
        time_zone="Europe/Dublin",
    )
    association_owner = create_portfolio(
        get_or_create_login("treasurer", "Helen Ashby"),
        name="Cedar Park Association",
        type="association",
        base_currency="GBP",
        time_zone="Europe/London",
    )
    developer_owner = create_portfolio(
        get_or_create_login("developer", "Omar Farouk"),
        name="Marina Towers",
        type="developer",
        base_currency="AED",
        time_zone="Asia/Dubai",
    )
    attach_login(create_member(association_owner, display_name="Olivia Brennan", role="manager"), "owner")
    attach_login(create_member(developer_owner, display_name="Olivia Brennan", role="coowner"), "owner")

    members = {
        role: attach_login(create_member(rental_owner, display_name=name, role=role), role)
        for role, name in TEAM_LOGINS.items()
    }
    units = {unit.get_full_label(): unit for unit in _create_rental_units(rental_owner)}
    tenants = _assign_tenants(rental_owner, units)
    members["tenant"] = attach_login(tenants["Mill Court 3B"], "tenant")
    return SeedPortfolios(rental_owner, association_owner, developer_owner, units, members)


def _create_rental_units(owner: Membership) -> Iterator[Unit]:
    buildings = [
        (
            "Mill Court",
            "14 Mill Lane",
            "residential",
            generate_unit_labels(first_floor=1, last_floor=5, units_per_floor=4),
        ),
        (
            "Quay House",
            "2 Harbour Quay",
            "residential",
            generate_unit_labels(first_floor=1, last_floor=3, units_per_floor=2),
        ),
        (
            "Market Row",
            "31 Market Street",
            "commercial",
            [UnitLabel(f"S{number}", 0) for number in (1, 2, 3)],
        ),
    ]
    for name, address, kind, labels in buildings:
        property = create_property(
            owner, name=name, kind=kind, address_text=address, payment_instructions=PAYMENT_INSTRUCTIONS
        )
        yield from create_units(owner, property, labels)


def _assign_tenants(owner: Membership, units: dict[str, Unit]) -> dict[str, Membership]:
    tenants = {}
    generated_names = generate_names()
    for index, (full_label, unit) in enumerate(units.items()):
        if name := NAMED_TENANTS.get(full_label, next(generated_names)):
            email = f"{normalize_text(name).replace(' ', '.')}@example.com"
            tenants[full_label] = create_member(
                owner, display_name=name, role="tenant", email=email, phone=f"+4477009001{index:02}"
            )
        update_unit(owner, unit, tenant_member=tenants.get(full_label), area_sqm=52 + index % 4 * 9)
    return tenants
