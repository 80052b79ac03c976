from datetime import date
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import LateFeeType
from lintel.billing.models import BillingAccount
from lintel.core.errors import InvalidInputError
from lintel.core.money import validate_precision
from lintel.ledger.services.validation import validate_past_date, validate_typed_rate
from lintel.properties.models import Property


def validate_amount(amount: Decimal, currency: str) -> None:
    if amount <= 0:
        raise InvalidInputError("amount", "min_value", _("The amount must be more than zero."))
    validate_precision(amount, currency)


def validate_charge(amount: Decimal, late_fee_rule: LateFeeRule | None, currency: str) -> None:
    validate_amount(amount, currency)
    if late_fee_rule and late_fee_rule.type == LateFeeType.FLAT:
        validate_precision(late_fee_rule.value, currency, "late_fee_rule.value")


def validate_transfer(
    account: BillingAccount, amount: Decimal, day: date, fx_rate: Decimal | None = None
) -> None:
    """Check money that came into or left `account` on `day`."""
    validate_amount(amount, account.currency)
    validate_past_date(account.property, day)
    validate_typed_rate(account.portfolio, account.currency, fx_rate)


def require_active_property(property: Property) -> None:
    if property.archived_at:
        message = _("{name} is archived. Restore it to bill again.").format(name=property.name)
        raise InvalidInputError(None, "property_archived", message)
