"""Puts into words what an answer covers, and which parts of the question it could not apply."""

from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.answering.answer import Answer
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_period, join_details
from lintel.assistant.answering.registry import Handler
from lintel.assistant.understanding.query import Query
from lintel.core.formatting import format_date, format_number

MAX_AMOUNT_PLACES = 4


def describe_scope(context: Context, handler: Handler, answer: Answer) -> str:
    bounds = _describe_bounds(context.query)
    return join_details(
        context.get_subject_name(),
        *answer.filter_names,
        *(text for slot, text in bounds.items() if slot in handler.slots),
        format_period(answer.period)
        if answer.period
        else _("As of {date}").format(date=format_date(context.today)),
    )


def list_caveats(context: Context, handler: Handler, answer: Answer) -> list[str]:
    ignored_bounds = [
        text for slot, text in _describe_bounds(context.query).items() if slot not in handler.slots
    ]
    caveats = [
        _("I cannot apply “{condition}” to this question, so this answer ignores it.").format(condition=text)
        for text in filter(None, [context.query.ignored_text, *ignored_bounds])
    ]
    if not answer.period and (period := context.get_noncurrent_period()):
        caveats.append(
            _("I can only answer this for today, not for {period}.").format(period=format_period(period))
        )
    return caveats


def describe_pending_rates(count: int) -> str:
    caveat = ngettext(
        "{count} entry has no exchange rate yet and is left out.",
        "{count} entries have no exchange rate yet and are left out.",
        count,
    )
    return caveat.format(count=count) if count else ""


def _describe_bounds(query: Query) -> dict[str, str]:
    """Return the text of each bound that `query` sets, by field name."""
    bounds = {}
    if query.amount_above is not None:
        # An inclusive bound is stored as an exclusive one, less AMOUNT_EPSILON.
        amount = round(query.amount_above, MAX_AMOUNT_PLACES)
        text = _("More than {amount}") if amount == query.amount_above else _("At least {amount}")
        bounds["amount_above"] = text.format(amount=format_number(amount))
    if query.amount_below is not None:
        bounds["amount_below"] = _("Less than {amount}").format(amount=format_number(query.amount_below))
    if (count := query.days_above) is not None:
        bounds["days_above"] = ngettext("More than {count} day", "More than {count} days", count).format(
            count=count
        )
    if (count := query.days_below) is not None:
        bounds["days_below"] = ngettext("Less than {count} day", "Less than {count} days", count).format(
            count=count
        )
    return bounds
