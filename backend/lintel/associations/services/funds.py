from datetime import date
from decimal import Decimal

from django.db import transaction

from lintel.associations import texts
from lintel.associations.selectors.funds import OPENING_CATEGORY, get_opening_balance
from lintel.core.models import RecordType
from lintel.core.money import ZERO, validate_precision
from lintel.core.records import RecordReference
from lintel.ledger.funds import sync_fund_alerts
from lintel.ledger.models import LedgerAccount
from lintel.ledger.services.postings import Posting, post_to_ledger
from lintel.ledger.services.validation import validate_past_date
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


@transaction.atomic
def update_fund(
    actor: Membership,
    property: Property,
    *,
    opening_amount: Decimal,
    opening_date: date,
    alert_threshold: Decimal | None = None,
) -> None:
    validate_precision(opening_amount, property.currency, "opening_amount")
    validate_precision(alert_threshold or ZERO, property.currency, "alert_threshold")
    validate_past_date(property, opening_date, "opening_date")
    # This UPDATE locks the property's row, which serialises postings of the opening balance.
    property.update_fields(fund_alert_threshold=alert_threshold)
    stored_amount, stored_date = get_opening_balance(property)
    if stored_amount and stored_date and stored_date != opening_date:
        _post_opening_balance(property, ZERO, stored_date)
    _post_opening_balance(property, opening_amount, opening_date)
    sync_fund_alerts([property])
    record_activity(
        actor,
        texts.FUND_UPDATED.bind_parameters(name=property.name),
        RecordReference(RecordType.FUND, property.id),
        property.get_audience(Permission.VIEW_FINANCES),
    )


def _post_opening_balance(property: Property, amount: Decimal, opening_date: date) -> None:
    posting = Posting(
        source=RecordReference(RecordType.FUND, property.id),
        property=property,
        unit_id=None,
        date=opening_date,
        currency=property.currency,
        totals={(LedgerAccount.FUND, OPENING_CATEGORY): amount},
    )
    post_to_ledger(property.portfolio, [posting])
