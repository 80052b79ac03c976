from decimal import Decimal

from django.db import transaction

from lintel.assistant import texts
from lintel.assistant.models import MarketRent
from lintel.core.models import RecordType
from lintel.core.money import validate_precision
from lintel.core.records import RecordReference
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


@transaction.atomic
def set_market_rent(actor: Membership, property: Property, *, amount: Decimal | None) -> None:
    """Store the monthly market rent per square metre, or remove it when `amount` is None."""
    if amount is None:
        MarketRent.objects.filter(property=property).delete()
    else:
        validate_precision(amount, property.currency)
        MarketRent.objects.update_or_create(
            portfolio_id=property.portfolio_id,
            property=property,
            defaults={"amount": amount, "currency": property.currency, "date": property.get_today()},
        )
    record_activity(
        actor,
        texts.MARKET_RENT_CHANGED.bind_parameters(name=property.name),
        RecordReference(RecordType.PROPERTY, property.id),
        property.get_audience(Permission.VIEW_PROPERTIES),
    )
