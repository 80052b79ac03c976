from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.models import Invoice
from lintel.core.errors import InvalidInputError
from lintel.ledger.models import ExchangeRate, LedgerEntry
from lintel.portfolios import texts
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.services import lock_portfolio, record_portfolio_activity


def is_base_currency_locked(portfolio: Portfolio) -> bool:
    # Exchange rates are quoted in the base currency, so they lock it too.
    managers = (Invoice.objects, LedgerEntry.objects, ExchangeRate.objects)
    return any(manager.filter(portfolio=portfolio).exists() for manager in managers)


@transaction.atomic
def edit_portfolio(actor: Membership, **changes: Any) -> Portfolio:
    portfolio = lock_portfolio(actor.portfolio_id)
    base_currency = changes.get("base_currency", portfolio.base_currency)
    if base_currency != portfolio.base_currency and is_base_currency_locked(portfolio):
        message = _("The base currency cannot change once there are invoices, entries or exchange rates.")
        raise InvalidInputError("base_currency", "currency_locked", message)
    portfolio.update_fields(**changes)
    record_portfolio_activity(actor, texts.PORTFOLIO_EDITED.bind_parameters(name=portfolio.name))
    return portfolio
