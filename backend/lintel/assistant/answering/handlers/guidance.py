"""Replies that contain no figures, and the questions that they suggest."""

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from lintel.assistant.answering.answer import Answer
from lintel.assistant.answering.context import Context
from lintel.assistant.understanding.query import Choice, Intent, Query
from lintel.portfolios.models import Membership, PortfolioType
from lintel.portfolios.roles import Permission

REPLY_SUGGESTION_COUNT = 3

# (question, intent, permission, the one portfolio type that it suits or None)
SUGGESTIONS = [
    (gettext_lazy("Which units are overdue?"), Intent.OVERDUE_UNITS, Permission.VIEW_BILLING, None),
    (gettext_lazy("Summarise this month"), Intent.PORTFOLIO_HEALTH, Permission.USE_ASSISTANT, None),
    (
        gettext_lazy("How much have buyers paid?"),
        Intent.SALES_COLLECTIONS,
        Permission.VIEW_BILLING,
        PortfolioType.DEVELOPER,
    ),
    (
        gettext_lazy("How much is in the sinking fund?"),
        Intent.FUND_BALANCE,
        Permission.VIEW_FINANCES,
        PortfolioType.ASSOCIATION,
    ),
    (
        gettext_lazy("Leases ending soon"),
        Intent.EXPIRING_LEASES,
        Permission.VIEW_LEASES,
        PortfolioType.RENTAL,
    ),
    (gettext_lazy("Which repairs are open?"), Intent.OPEN_REPAIRS, Permission.VIEW_MAINTENANCE, None),
    (gettext_lazy("Property report"), Intent.PROPERTY_REPORT, Permission.VIEW_FINANCES, None),
    (gettext_lazy("Which units are vacant?"), Intent.VACANCIES, Permission.VIEW_PROPERTIES, None),
    (
        gettext_lazy("How do my rents compare?"),
        Intent.BENCHMARK,
        Permission.VIEW_BILLING,
        PortfolioType.RENTAL,
    ),
    (gettext_lazy("Are all devices online?"), Intent.DEVICE_STATUS, Permission.VIEW_DEVICES, None),
    (gettext_lazy("Local rules"), Intent.REGULATION, Permission.USE_ASSISTANT, PortfolioType.RENTAL),
]


def list_suggestions(membership: Membership) -> list[Choice]:
    return [
        Choice(str(question), Query(intent))
        for question, intent, permission, portfolio_type in SUGGESTIONS
        if membership.has_permission(permission) and portfolio_type in (None, membership.portfolio.type)
    ]


def build_suggesting_answer(membership: Membership, sentence: str) -> Answer:
    return Answer([sentence], choices=list_suggestions(membership)[:REPLY_SUGGESTION_COUNT])


def answer_help(context: Context) -> Answer:
    return build_suggesting_answer(
        context.membership,
        _(
            "Ask me about rent, payments, profit, tenants, leases, repairs, devices or local rules. "
            "You can name a property, a unit, a person or a period."
        ),
    )


def answer_off_topic(context: Context) -> Answer:
    return build_suggesting_answer(
        context.membership,
        _(
            "I cannot help with that. "
            "I answer questions from this portfolio's records, and I never change them."
        ),
    )
