"""The portfolio's library of lease clauses."""

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.leases import texts
from lintel.leases.models import Clause
from lintel.portfolios.activity import record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission

STARTER_CLAUSES = [
    (
        _("Use of the premises"),
        _("The tenant uses the premises lawfully, and does not sublet them without written consent."),
    ),
    (
        _("Repairs"),
        _(
            "The landlord keeps the structure and the supply of water, power and heating in repair. "
            "The tenant keeps the premises clean, reports faults promptly and pays for damage that they "
            "cause, apart from normal wear."
        ),
    ),
    (
        _("Entry"),
        _(
            "The landlord may enter to inspect or repair at a reasonable time, after the notice that the "
            "law requires. An emergency needs no notice."
        ),
    ),
    (_("Utilities"), _("The tenant pays for the electricity, gas, water and internet used at the premises.")),
    (_("Alterations"), _("The tenant makes no alterations to the premises without written consent.")),
    (
        _("Moving out"),
        _("The tenant returns all keys, and leaves the premises as they found them, apart from normal wear."),
    ),
]


@transaction.atomic
def save_clause(actor: Membership, clause: Clause | None = None, *, title: str, body: str) -> Clause:
    clause = clause or Clause(portfolio=actor.portfolio)
    clause.title, clause.body = title, body
    clause.save()
    _log_change(actor, clause, texts.CLAUSE_SAVED)
    return clause


@transaction.atomic
def add_starter_clauses(actor: Membership) -> list[Clause]:
    """Add, in the active language, those of STARTER_CLAUSES whose title is not in the library."""
    titles = set(Clause.objects.filter(portfolio=actor.portfolio).values_list("title", flat=True))
    return [
        save_clause(actor, title=str(title), body=str(body))
        for title, body in STARTER_CLAUSES
        if str(title) not in titles
    ]


@transaction.atomic
def delete_clause(actor: Membership, clause: Clause) -> None:
    _log_change(actor, clause, texts.CLAUSE_DELETED)
    clause.delete()


def _log_change(actor: Membership, clause: Clause, template: TextTemplate) -> None:
    record_activity(
        actor,
        template.bind_parameters(title=clause.title),
        RecordReference(RecordType.PORTFOLIO, actor.portfolio_id),
        Audience(actor.portfolio_id, Permission.MANAGE_LEASES, member_ids=[actor.id]),
    )
