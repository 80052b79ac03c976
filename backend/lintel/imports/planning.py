"""Compares a file's rows with the portfolio, and builds the unsaved records that importing them adds."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field, fields
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from babel.core import get_global
from django.utils.translation import gettext as _

from lintel.billing.calculations.periods import calculate_first_due_date
from lintel.billing.choices import ChargeFrequency, PayerRole
from lintel.billing.models import BillingAccount
from lintel.billing.services.accounts import get_role_holder
from lintel.billing.services.validation import require_active_property
from lintel.core.dates import validate_end_date
from lintel.core.errors import InvalidInputError
from lintel.core.money import ZERO, validate_precision
from lintel.core.tabular.table import Table
from lintel.core.tabular.vocabulary import compact_text
from lintel.imports.rows import MAX_NAME_LENGTH, Contact, RowReader, UnitRow
from lintel.leases.calculations import MAX_BACK_BILLING_INTERVAL
from lintel.portfolios.models import Membership, PortfolioType
from lintel.portfolios.roles import RESIDENT_ROLES, Role
from lintel.portfolios.services import build_membership
from lintel.properties.models import Property, Unit
from lintel.properties.services.units import build_unit

MEMBER_ROLES = {PayerRole.TENANT: Role.TENANT, PayerRole.OWNER: Role.UNIT_OWNER}


@dataclass(slots=True)
class UnitPlan:
    """What the import adds to one unit. The amounts are zero where nothing is billed."""

    row: UnitRow
    unit: Unit
    is_new: bool
    # The members who get a role on the unit, or an account.
    members: dict[PayerRole, Membership] = field(default_factory=dict)
    rent: Decimal = ZERO
    billing_start_date: date | None = None
    deposit: Decimal = ZERO
    balance: Decimal = ZERO
    balance_role: PayerRole = PayerRole.TENANT

    def has_lease(self) -> bool:
        return bool(self.rent and self.row.lease_start and PayerRole.TENANT in self.members)

    def has_money(self) -> bool:
        return bool(self.rent or self.deposit or self.balance)

    def has_changes(self) -> bool:
        return (
            self.is_new
            or self.has_money()
            or any(get_role_holder(self.unit, role) != member for role, member in self.members.items())
        )


class ImportPlan:
    """It only adds: no stored value is replaced, so that importing a file again changes nothing."""

    def __init__(
        self,
        actor: Membership,
        table: Table,
        *,
        property: Property | None,
        property_name: str,
        bills_current_month: bool,
        locks_units: bool,
    ) -> None:
        self.portfolio = actor.portfolio
        self.table = table
        self.default_property = property
        self.default_property_name = property_name
        self.bills_current_month = bills_current_month
        self.units: list[UnitPlan] = []
        self.new_properties: list[Property] = []
        self.new_members: list[Membership] = []
        self.prefers_owners = self.portfolio.type != PortfolioType.RENTAL
        phone_region = get_global("zone_territories").get(self.portfolio.time_zone)
        self.reader = RowReader(table, phone_region, prefers_owners=self.prefers_owners)
        if "unit" not in table.columns:
            table.missing_fields.append("unit")
            return

        properties = Property.objects.filter_by_membership(actor).order_by("archived_at", "-id")
        self.properties = {item.name.casefold(): item for item in properties}
        rows = self._merge_rows((self._resolve_property(row), row) for row in self.reader.read_rows())
        property_ids = {item.id for item, _row in rows}
        if locks_units:
            _lock_stored_units(property_ids)
        self._load_records(actor, property_ids)
        self.units = [self._plan_unit(item, row) for item, row in rows]

    def list_changed_units(self) -> list[UnitPlan]:
        return [plan for plan in self.units if plan.has_changes()]

    def _load_records(self, actor: Membership, property_ids: set[UUID]) -> None:
        units = Unit.objects.filter(property_id__in=property_ids).select_related(
            "tenant_member", "owner_member"
        )
        self.stored_units = {(unit.property_id, unit.label.casefold()): unit for unit in units}
        accounts = BillingAccount.objects.filter(property_id__in=property_ids, is_sale=False)
        self.billed_roles = set(accounts.values_list("unit_id", "payer_role"))
        residents = (
            Membership.objects.filter_by_membership(actor).filter_active().filter(role__in=RESIDENT_ROLES)
        )
        self.members: dict[tuple[Any, ...], Membership] = {
            (member.role, compact_text(member.display_name), member.email or member.phone): member
            for member in residents.exclude(email="", phone="")
        }

    def _resolve_property(self, row: UnitRow) -> Property:
        if self.default_property and not row.property_name:
            return self.default_property
        name = (
            row.property_name
            or self.default_property_name
            or row.address[:MAX_NAME_LENGTH]
            or self.portfolio.name
        )
        if name.casefold() not in self.properties:
            self.properties[name.casefold()] = property = Property(
                portfolio=self.portfolio,
                name=name,
                address_text=row.address,
                currency=row.currency or self.portfolio.base_currency,
                time_zone=self.portfolio.time_zone,
            )
            self.new_properties.append(property)
        return self.properties[name.casefold()]

    def _merge_rows(self, rows: Iterable[tuple[Property, UnitRow]]) -> list[tuple[Property, UnitRow]]:
        """Join the rows of a contact list, which has one for each person. Elsewhere a repeat is an error."""
        first_rows: dict[tuple[UUID, str], UnitRow] = {}
        merged_rows = []
        for property, row in rows:
            first_row = first_rows.setdefault((property.id, row.label.casefold()), row) if row.label else row
            if first_row is not row and "role" in self.table.columns:
                if (row.tenant and first_row.tenant) or (row.owner and first_row.owner):
                    message = _("A unit has one tenant and one owner, so this person is left out.")
                    self.reader.add_warning(row.source, "role", message)
                _fill_empty_fields(first_row, row)
                continue
            if first_row is not row:
                message = _("{label} is also in row {row_number}.").format(
                    label=row.label, row_number=first_row.source.number
                )
                self.table.add_error(row.source, "unit", message)
            merged_rows.append((property, row))
        return merged_rows

    def _plan_unit(self, property: Property, row: UnitRow) -> UnitPlan:
        stored_unit = self.stored_units.get((property.id, row.label.casefold()))
        unit = stored_unit or build_unit(
            property,
            label=row.label,
            floor=row.floor,
            area_sqm=row.area_sqm,
            ownership_share=row.ownership_share,
        )
        unit.property = property
        plan = UnitPlan(row, unit, is_new=stored_unit is None)
        if (row.owner or unit.owner_member) and (not row.is_let or (self.prefers_owners and not row.rent)):
            plan.balance_role = PayerRole.OWNER
        if row.is_let and self._plan_payer(plan, PayerRole.TENANT, row.tenant):
            self._plan_tenancy(plan)
        if row.owner or plan.balance_role == PayerRole.OWNER:
            self._plan_payer(plan, PayerRole.OWNER, row.owner)
        self._validate_unit(plan)
        return plan

    def _plan_payer(self, plan: UnitPlan, role: PayerRole, contact: Contact | None) -> bool:
        """Plan the member in `role` and their balance. Return whether their billing is still to set up."""
        unit, row = plan.unit, plan.row
        holder = get_role_holder(unit, role)
        if holder and contact and compact_text(holder.display_name) != compact_text(contact.name):
            message = _("{name} is on this unit already, and stays.").format(name=holder.display_name)
            self.reader.add_warning(row.source, f"{role}_name", message)
            return False
        if (unit.id, role) in self.billed_roles:
            if contact and not holder:
                message = _("This unit has been billed before, so add {name} on the unit itself.")
                self.reader.add_warning(row.source, f"{role}_name", message.format(name=contact.name))
            return False
        if member := holder or (contact and self._resolve_member(contact, role, unit)):
            plan.members[role] = member
        if role == plan.balance_role:
            plan.balance = row.opening_balance
        return True

    def _resolve_member(self, contact: Contact, payer_role: PayerRole, unit: Unit) -> Membership:
        role = MEMBER_ROLES[payer_role]
        # A name alone identifies an owner within one property, and a tenant only within one unit.
        scope_id = unit.id if role == Role.TENANT else unit.property_id
        key = (role, compact_text(contact.name), contact.email or contact.phone or scope_id)
        if key not in self.members:
            self.members[key] = build_membership(
                self.portfolio, display_name=contact.name, role=role, email=contact.email, phone=contact.phone
            )
            self.new_members.append(self.members[key])
        return self.members[key]

    def _plan_tenancy(self, plan: UnitPlan) -> None:
        row, today = plan.row, plan.unit.property.get_today()
        plan.rent, plan.deposit = row.rent, row.deposit
        if not row.rent:
            if row.lease_start or "rent" in self.table.columns:
                self.reader.add_warning(
                    row.source, "rent", _("Without a rent, the tenant gets no lease and no invoices.")
                )
            return
        if row.lease_end and (row.lease_start or row.lease_end) <= row.lease_end < today:
            message = _(
                "This date has passed but the unit is still let, so the lease continues with no end date."
            )
            self.reader.add_warning(row.source, "lease_end", message)
            row.lease_end = None
        first_date = today.replace(day=1) if self.bills_current_month else today
        # An opening balance includes the rent of a recent lease. Without one, that rent is billed.
        has_balances = "opening_balance" in self.table.columns
        if row.lease_start and row.lease_start >= (
            first_date if has_balances else today - MAX_BACK_BILLING_INTERVAL
        ):
            plan.billing_start_date = row.lease_start
        else:
            plan.billing_start_date = calculate_first_due_date(
                ChargeFrequency.MONTHLY, row.due_day, first_date
            )

    def _validate_unit(self, plan: UnitPlan) -> None:
        row, property = plan.row, plan.unit.property
        if row.currency not in ("", property.currency):
            message = _("{name} is kept in {currency}.").format(
                name=property.name, currency=property.currency
            )
            self.table.add_error(row.source, "currency", message)
        if not row.is_let and row.deposit:
            self.reader.add_warning(
                row.source, "deposit", _("The unit has no tenant, so this deposit is left out.")
            )
        if not row.is_let and row.opening_balance and plan.balance_role == PayerRole.TENANT:
            self.table.add_error(
                row.source, "opening_balance", _("Name the tenant or owner whose balance this is.")
            )
        for field_name in ("rent", "deposit", "opening_balance"):
            self._run_check(row, field_name, validate_precision, getattr(row, field_name), property.currency)
        if row.lease_start:
            self._run_check(row, "lease_end", validate_end_date, row.lease_start, row.lease_end)
        if plan.has_changes():
            self._run_check(row, "property", require_active_property, property)

    def _run_check(
        self, row: UnitRow, field_name: str, validate: Callable[..., None], *arguments: object
    ) -> None:
        try:
            validate(*arguments)
        except InvalidInputError as error:
            self.table.add_error(row.source, field_name, error.message)


def _lock_stored_units(property_ids: set[UUID]) -> None:
    """Without the lock, the import would replace a payer who is assigned while it runs."""
    units = Unit.objects.filter(property_id__in=property_ids).order_by("id")
    list(units.select_for_update(no_key=True).values_list("id"))


def _fill_empty_fields(target: UnitRow, source: UnitRow) -> None:
    for row_field in fields(source):
        value = getattr(source, row_field.name)
        if value and not getattr(target, row_field.name):
            setattr(target, row_field.name, value)
