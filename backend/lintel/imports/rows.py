"""Reads the values of each unit's row, without looking at the portfolio."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.translation import gettext as _

from lintel.billing.calculations.periods import MAX_DAY_OF_PERIOD
from lintel.core.money import ZERO
from lintel.core.tabular.files import Cell, Row, format_cell
from lintel.core.tabular.numbers import find_currency_code
from lintel.core.tabular.table import RowIssue, Table
from lintel.core.tabular.vocabulary import compact_text, is_total_label, split_words
from lintel.imports import columns

NUMBER_FIELDS = ("rent", "deposit", "opening_balance", "area_sqm", "area_sqft", "ownership_share")
NAME_FIELDS = ("given_name", "tenant_name", "family_name")
MAX_LABEL_LENGTH = 40
MAX_NAME_LENGTH = 120
MAX_ADDRESS_LENGTH = 300
MAX_EMAIL_LENGTH = 254
MAX_MEASURE = 10**7
SQUARE_METRES_PER_SQUARE_FOOT = Decimal("0.09290304")
FLOAT_SUFFIX_PATTERN = re.compile(r"^(\+?\d+)[.,]0$")


class Contact(NamedTuple):
    name: str
    email: str
    phone: str


@dataclass(kw_only=True, slots=True)
class UnitRow:
    source: Row
    property_name: str
    address: str
    currency: str
    label: str
    floor: int | None
    area_sqm: Decimal | None
    ownership_share: Decimal | None
    # A unit can be let although the file does not name its tenant.
    is_let: bool
    tenant: Contact | None
    owner: Contact | None
    lease_start: date | None
    lease_end: date | None
    rent: Decimal
    due_day: int
    deposit: Decimal
    # Positive for arrears, and negative for credit.
    opening_balance: Decimal


class RowReader:
    """A value that would bill wrongly is an error of the table. An optional detail only gives a warning."""

    def __init__(self, table: Table, phone_region: str | None, *, prefers_owners: bool) -> None:
        self.table = table
        self.phone_region = phone_region
        self.warnings: list[RowIssue] = []
        self._assign_contact_columns(prefers_owners)

    def read_rows(self) -> list[UnitRow]:
        table = self.table
        rows, section_names = self._select_rows()
        numbers = table.read_numbers(rows, *NUMBER_FIELDS)
        dates = table.read_dates(list(map(self._clear_open_end, rows)), "lease_start", "lease_end")
        return [self._read_row(row, section_names[row.number], numbers, dates) for row in rows]

    def add_warning(self, row: Row, field_name: str, message: str) -> None:
        self.warnings.append(self.table.build_issue(row, field_name, message))

    def _assign_contact_columns(self, prefers_owners: bool) -> None:
        """Give columns headed only "Name", "E-mail" or "Phone" to the owner in a list of owners."""
        table = self.table
        has_plain_name = compact_text(table.get_heading("tenant_name")) in columns.NAME_WORDS
        if "owner_name" in table.columns:
            is_owner_list = table.columns.keys().isdisjoint(NAME_FIELDS)
        else:
            is_owner_list = (
                prefers_owners
                and has_plain_name
                and table.columns.keys().isdisjoint({"role", "rent", "given_name", "family_name"})
            )
        for detail in ("name", "email", "phone"):
            if is_owner_list and f"tenant_{detail}" in table.columns.keys() - table.column_mapping.keys():
                table.columns.setdefault(f"owner_{detail}", table.columns.pop(f"tenant_{detail}"))

    def _select_rows(self) -> tuple[list[Row], dict[int, str]]:
        """Return the rows that are units, and the property named on or above each, as in merged cells."""
        rows: list[Row] = []
        property_names = {}
        property_name, is_in_summary = "", False
        for row in self.table.rows:
            texts = [format_cell(cell) for cell in row.cells if cell != ""]
            is_in_summary |= bool(rows) and not columns.SUMMARY_WORDS.isdisjoint(split_words(texts[0]))
            # A report of several properties goes on after the summary of each.
            is_in_summary &= not re.search(r"\d+\D\d+\D\d+", self.table.get_text(row, "lease_start"))
            is_total = is_in_summary or self._is_total_row(row, texts[0])
            if not is_total:
                property_name = self.table.get_text(row, "property") or property_name
            if is_total or self._is_note_row(row, texts):
                self.table.skipped_row_numbers.append(row.number)
            else:
                rows.append(row)
                property_names[row.number] = property_name
        return rows, property_names

    def _is_total_row(self, row: Row, first_text: str) -> bool:
        label = self.table.get_text(row, "unit")
        # A total row can hold a count in the unit's column.
        is_labelled_total = is_total_label(first_text) and not (label and self._has_contact(row))
        return is_labelled_total or is_total_label(label)

    def _is_note_row(self, row: Row, texts: list[str]) -> bool:
        label = self.table.get_text(row, "unit")
        if not label:
            return len(texts) == 1 or not self._has_contact(row)
        if len(texts) > 1 or len(self.table.headings) == 1:
            return False
        words = split_words(label)
        return len(words) > 2 or ":" in label or not columns.PROPERTY_WORDS.isdisjoint(words)

    def _has_contact(self, row: Row) -> bool:
        names = "".join(self.table.get_text(row, name) for name in (*NAME_FIELDS, "owner_name"))
        return any(map(str.isalpha, names))

    def _clear_open_end(self, row: Row) -> Row:
        cell = self.table.get_cell(row, "lease_end")
        if compact_text(format_cell(cell)) not in columns.OPEN_ENDED_WORDS:
            return row
        return Row(row.number, ["" if other == cell else other for other in row.cells])

    def _read_row(
        self, row: Row, property_name: str, numbers: Mapping[Cell, Decimal], dates: Mapping[Cell, date]
    ) -> UnitRow:
        table = self.table
        values = {name: self._read_number(row, name, numbers) for name in NUMBER_FIELDS}
        label = FLOAT_SUFFIX_PATTERN.sub(r"\1", table.get_text(row, "unit"))
        if not label:
            table.add_error(row, "unit", _("This row does not name its unit."))
        status = table.get_text(row, "status")
        is_vacant = not columns.VACANT_WORDS.isdisjoint(
            [*split_words(status)[:1], compact_text(table.get_text(row, "tenant_name"))]
        )
        tenant = None if is_vacant else self._read_contact(row, "tenant", NAME_FIELDS)
        owner = self._read_contact(row, "owner", ("owner_name",))
        role = compact_text(table.get_text(row, "role"))
        if role in columns.OWNER_WORDS:
            tenant, owner = None, tenant or owner
        elif tenant and role and role not in columns.TENANT_WORDS:
            self.add_warning(
                row,
                "role",
                _("{name} is neither a tenant nor an owner, and is left out.").format(name=tenant.name),
            )
            tenant = None
        is_let = tenant is not None or not columns.OCCUPIED_WORDS.isdisjoint(split_words(status)[:1])
        if values["rent"] and not is_let and not is_vacant:
            self.add_warning(row, "rent", _("The unit has no tenant, so this rent is not billed."))
        area_sqm = values["area_sqm"] or values["area_sqft"] * SQUARE_METRES_PER_SQUARE_FOOT
        has_share = table.get_cell(row, "ownership_share") in numbers
        return UnitRow(
            source=row,
            property_name=self._limit_text(row, "property", property_name, MAX_NAME_LENGTH),
            address=self._limit_text(row, "address", table.get_text(row, "address"), MAX_ADDRESS_LENGTH),
            currency=self._read_currency(row),
            label=self._limit_text(row, "unit", label, MAX_LABEL_LENGTH),
            floor=self._read_floor(row),
            area_sqm=round(area_sqm, 2) or None,
            ownership_share=round(values["ownership_share"], 6) if has_share else None,
            is_let=is_let,
            tenant=tenant,
            owner=owner,
            lease_start=dates.get(table.get_cell(row, "lease_start")),
            lease_end=dates.get(table.get_cell(row, "lease_end")),
            rent=values["rent"],
            due_day=self._read_due_day(row),
            deposit=values["deposit"],
            opening_balance=values["opening_balance"],
        )

    def _read_number(self, row: Row, field_name: str, numbers: Mapping[Cell, Decimal]) -> Decimal:
        cell = self.table.get_cell(row, field_name)
        value = numbers.get(cell, ZERO)
        if field_name == "opening_balance":
            # On a payer's account "50 CR" is money paid ahead, the opposite of its sign on a bank statement.
            return -value if re.search(r"(?i)\d ?(cr|dr|db|[cdhs])$", format_cell(cell)) else value
        if value < 0 or (value > MAX_MEASURE and field_name not in ("rent", "deposit")):
            self.table.add_error(row, field_name, _("This number is negative or too large."))
            return ZERO
        return value

    def _limit_text(self, row: Row, field_name: str, text: str, max_length: int) -> str:
        if len(text) > max_length:
            self.table.add_error(
                row, field_name, _("Use at most {limit} characters.").format(limit=max_length)
            )
        return text[:max_length]

    def _read_currency(self, row: Row) -> str:
        text = self.table.get_text(row, "currency").upper()
        if text and not find_currency_code(text):
            self.table.add_error(row, "currency", _("This is not a known currency."))
        return find_currency_code(
            f"{text} {self.table.get_text(row, 'rent')} {self.table.get_heading('rent')}"
        )

    def _read_floor(self, row: Row) -> int | None:
        text = FLOAT_SUFFIX_PATTERN.sub(r"\1", self.table.get_text(row, "floor"))
        if compact_text(text) in columns.GROUND_FLOOR_WORDS:
            return 0
        if match := re.fullmatch(r"(?i)(?:floor |level )?(-?\d{1,3})(?!.*UG)\D*", text):
            return int(match[1])
        if text:
            self.add_warning(
                row, "floor", _("“{value}” is not a floor number, and is left out.").format(value=text[:60])
            )
        return None

    def _read_due_day(self, row: Row) -> int:
        match = re.fullmatch(r"(\d{1,2})(?:[.,]0+|\D*)", self.table.get_text(row, "due_day") or "1")
        if match and 1 <= int(match[1]) <= MAX_DAY_OF_PERIOD:
            return int(match[1])
        self.table.add_error(
            row, "due_day", _("Enter a day from 1 to {last_day}.").format(last_day=MAX_DAY_OF_PERIOD)
        )
        return 1

    def _read_contact(self, row: Row, role: str, name_fields: tuple[str, ...]) -> Contact | None:
        parts = [self.table.get_text(row, name) for name in name_fields]
        # Beside both parts of a name, the full name repeats them.
        name = " ".join(filter(None, parts[::2] if all(parts) else parts))
        if not name:
            return None
        return Contact(
            self._limit_text(row, f"{role}_name", name, MAX_NAME_LENGTH),
            self._read_email(row, f"{role}_email"),
            self._read_phone(row, f"{role}_phone"),
        )

    def _read_email(self, row: Row, field_name: str) -> str:
        text = self.table.get_text(row, field_name)
        email = re.split("[;, ]", text.lower())[0]
        try:
            if text:
                validate_email(email)
        except ValidationError:
            self.add_warning(
                row,
                field_name,
                _("“{value}” is not an e-mail address, and is left out.").format(value=text[:60]),
            )
            return ""
        return self._limit_text(row, field_name, email, MAX_EMAIL_LENGTH)

    def _read_phone(self, row: Row, field_name: str) -> str:
        text = FLOAT_SUFFIX_PATTERN.sub(r"\1", self.table.get_text(row, field_name))
        phone = text and _parse_phone(re.split("[;,]", text)[0], self.phone_region)
        if text and not phone:
            message = _(
                "“{value}” is left out. Write the number with its country code, like +44 7700 900123."
            )
            self.add_warning(row, field_name, message.format(value=text[:60]))
        return phone


def _parse_phone(text: str, region: str | None) -> str:
    """Return `text` in E.164 format, or "". A number without a country code must be valid in `region`."""
    text = re.sub("^00", "+", text)
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return ""
    is_valid = phonenumbers.is_possible_number if text.startswith("+") else phonenumbers.is_valid_number
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164) if is_valid(number) else ""
