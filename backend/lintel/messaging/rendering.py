"""Fills `{{variable}}` placeholders in one pass, so that a value is never read as template syntax."""

import re
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from lintel.core.formatting import collapse_whitespace, format_date, format_money, join_list
from lintel.core.money import ZERO
from lintel.messaging.default_templates import find_translatable_text
from lintel.outbox.sms import replace_no_break_spaces

PLACEHOLDER_PATTERN = re.compile(r"\{\{([^{}]*)\}\}")
BILLING_VARIABLES = frozenset({"due_amount", "due_date"})
MAX_UNIT_NAME_COUNT = 5
REDACTED_VALUE = "•••"


@dataclass
class TemplateValues:
    name: str = ""
    unit_names: set[str] = field(default_factory=set)
    amounts_by_currency: dict[str, Decimal] = field(default_factory=dict)
    due_date: date | None = None
    # Set in a preview for a member who may not view billing.
    is_billing_redacted: bool = False

    def add_amount(self, amount: Decimal, currency: str, due_date: date | None) -> None:
        self.amounts_by_currency[currency] = self.amounts_by_currency.get(currency, ZERO) + amount
        self.due_date = min(filter(None, (self.due_date, due_date)), default=None)

    def format_variable(self, variable: str) -> str:
        """Return the value of `variable` in the active language. An unknown or missing one is blank."""
        if self.is_billing_redacted and variable in BILLING_VARIABLES:
            return REDACTED_VALUE
        match variable:
            case "name":
                return collapse_whitespace(self.name)
            case "unit":
                names = sorted(self.unit_names)
                suffix = "…" if len(names) > MAX_UNIT_NAME_COUNT else ""
                return collapse_whitespace(join_list(names[:MAX_UNIT_NAME_COUNT])) + suffix
            case "due_amount":
                amounts = sorted(self.amounts_by_currency.items())
                return " + ".join(format_money(amount, currency) for currency, amount in amounts)
            case "due_date" if self.due_date:
                return format_date(self.due_date)
            case _:
                return ""

    def has_value(self, variable: str) -> bool:
        # Formatting amounts and dates would dominate the preview of a large audience.
        if variable in BILLING_VARIABLES and not self.is_billing_redacted:
            return bool(self.amounts_by_currency if variable == "due_amount" else self.due_date)
        return bool(self.format_variable(variable))


class MessageText:
    """The texts of one message, written in `language`. An unedited default follows the active language."""

    def __init__(self, subject: str, body: str, sms_body: str, language: str) -> None:
        self._subject = find_translatable_text(subject, language)
        self._body = find_translatable_text(body, language)
        self._sms_body = find_translatable_text(sms_body or body, language)
        names = (name for text in (subject, body, sms_body) for name in PLACEHOLDER_PATTERN.findall(text))
        self.variables = list(dict.fromkeys(name.strip() for name in names))

    def render_subject(self, values: TemplateValues) -> str:
        return collapse_whitespace(_fill_placeholders(str(self._subject), values))

    def render_body(self, values: TemplateValues) -> str:
        return _fill_placeholders(str(self._body), values)

    def render_sms(self, values: TemplateValues) -> str:
        return replace_no_break_spaces(_fill_placeholders(str(self._sms_body), values))

    def list_missing_variables(self, values: TemplateValues) -> list[str]:
        return [variable for variable in self.variables if not values.has_value(variable)]


def _fill_placeholders(text: str, values: TemplateValues) -> str:
    return PLACEHOLDER_PATTERN.sub(lambda match: values.format_variable(match[1].strip()), text)
