from datetime import date

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.ledger import texts
from lintel.ledger.models import LedgerEntry
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.services import lock_portfolio, record_portfolio_activity


def lock_books(actor: Membership, *, blocks_postings: bool = False) -> Portfolio:
    """Lock the portfolio for a change that affects every property, which a limited member may not make."""
    if actor.is_property_limited:
        raise AccessDeniedError
    if blocks_postings:
        # FOR UPDATE waits for the key-share lock that the trigger move_closed_period_entries takes.
        return Portfolio.objects.select_for_update().get(id=actor.portfolio_id)
    return lock_portfolio(actor.portfolio_id)


@transaction.atomic
def close_books(actor: Membership, closed_through_date: date | None) -> None:
    """Close the books through `closed_through_date`. An earlier date than before, or None, reopens them."""
    portfolio = lock_books(actor, blocks_postings=True)
    if closed_through_date is None:
        text = texts.BOOKS_REOPENED.bind_parameters()
    else:
        _validate_closing(portfolio, closed_through_date)
        text = texts.BOOKS_CLOSED.bind_parameters(date=closed_through_date)
    portfolio.update_fields(closed_through_date=closed_through_date)
    record_portfolio_activity(actor, text)


def _validate_closing(portfolio: Portfolio, closed_through_date: date) -> None:
    if closed_through_date >= portfolio.get_today():
        raise InvalidInputError("closed_through_date", "not_past", _("Choose a date before today."))
    if (
        LedgerEntry.objects.filter_rate_pending()
        .filter(portfolio=portfolio, date__lte=closed_through_date)
        .exists()
    ):
        message = _("Some entries in this period have no exchange rate. Add their rates first.")
        raise InvalidInputError("closed_through_date", "rate_pending", message)
