"""Occupancy, residents, rents and leases."""

from datetime import timedelta
from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.answering.answer import Answer, Chart, RecordCard, Series
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_ratio, format_subtotals, join_details
from lintel.assistant.answering.handlers.dues import list_payer_rows
from lintel.assistant.answering.totals import PAYER_PATH, group_by_unit, sum_by_unit
from lintel.assistant.choices import AssistantChartColor, AssistantChartType
from lintel.assistant.selectors.metrics import calculate_occupancy, list_active_units, sum_ratios
from lintel.billing.selectors.conversion import Subtotal
from lintel.core.formatting import format_date, format_number
from lintel.core.models import RecordType
from lintel.leases.calculations import EXPIRY_THRESHOLD_DAYS
from lintel.leases.choices import LeaseStatus
from lintel.leases.models import Lease
from lintel.leases.selectors import filter_expiring
from lintel.portfolios.roles import CONTACT_PERMISSIONS
from lintel.properties.models import IS_VACANT, Unit
from lintel.reports.selectors.rent_roll import list_current_rents

# Up to this many records are each described in a sentence. More are only counted.
MAX_DESCRIBED_COUNT = 3


def answer_occupancy(context: Context) -> Answer:
    ratio = sum_ratios(calculate_occupancy(context.membership, **context.get_scope()).values())
    occupied_count, unit_count = ratio
    if not unit_count:
        return Answer([_("There are no units yet.")])
    percent = format_ratio(ratio.get_value())
    summary = ngettext(
        "Occupancy is {percent}: {occupied} of {count} unit.",
        "Occupancy is {percent}: {occupied} of {count} units.",
        int(unit_count),
    ).format(percent=percent, occupied=occupied_count, count=unit_count)
    parts = [
        (_("Occupied"), AssistantChartColor.PAID, occupied_count),
        (_("Vacant"), AssistantChartColor.DUE, unit_count - occupied_count),
    ]
    series = [
        Series(
            name, color, [float(count)], join_details(format_number(count), format_ratio(count / unit_count))
        )
        for name, color, count in parts
    ]
    return Answer([summary], percent, chart=Chart(AssistantChartType.PROPORTIONS, series))


def answer_vacancies(context: Context) -> Answer:
    units = _list_units(context).filter(IS_VACANT)
    count = units.count()
    summary = ngettext("{count} unit is vacant.", "{count} units are vacant.", count).format(count=count)
    return Answer(
        [summary if count else _("No units are vacant.")],
        records=_build_unit_cards(context, units),
        record_count=count,
    )


def answer_residents(context: Context) -> Answer:
    units = _list_units(context)
    if not context.unit:
        units = units.filter(Q(tenant_member__isnull=False) | Q(owner_member__isnull=False))
    count = units.count()
    if not count:
        sentences = [_("No unit has a matching tenant or owner.")]
    elif count <= MAX_DESCRIBED_COUNT:
        described_units = units.select_related("property", "tenant_member", "owner_member")
        sentences = [sentence for unit in described_units for sentence in _describe_residents(context, unit)]
    else:
        summary = ngettext(
            "{count} unit has a tenant or an owner.", "{count} units have a tenant or an owner.", count
        )
        sentences = [summary.format(count=count)]
    return Answer(sentences, records=_build_unit_cards(context, units), record_count=count)


def _describe_residents(context: Context, unit: Unit) -> list[str]:
    shows_contacts = context.has_concept("CONTACT") and any(
        map(context.membership.has_permission, CONTACT_PERMISSIONS)
    )
    roles = [(unit.tenant_member, _("{name} rents {unit}.")), (unit.owner_member, _("{name} owns {unit}."))]
    sentences = []
    for member, sentence in roles:
        if member:
            contacts = join_details(member.phone, member.email) if shows_contacts else ""
            name = f"{member.display_name} ({contacts})" if contacts else member.display_name
            sentences.append(sentence.format(name=name, unit=unit.get_full_label()))
    return sentences or [_("{unit} is vacant.").format(unit=unit.get_full_label())]


def _list_units(context: Context) -> QuerySet[Unit]:
    condition = context.build_subject_condition("tenant_member", "owner_member", unit_path="id")
    return list_active_units(context.membership).filter(condition).order_by("property_id", "sort_text", "id")


def _build_unit_cards(context: Context, units: QuerySet[Unit]) -> list[RecordCard]:
    rows = units.values_list(
        "id", "label", "property__name", "tenant_member__display_name", "owner_member__display_name"
    )
    return [
        RecordCard(
            RecordType.UNIT,
            unit_id,
            title=tenant_name or owner_name or _("Vacant"),
            subtitle=property_name,
            unit_label=label,
        )
        for unit_id, label, property_name, tenant_name, owner_name in rows[context.get_page()]
    ]


def answer_rent_amount(context: Context) -> Answer:
    rents = list_current_rents(context.membership).filter(context.build_subject_condition(PAYER_PATH))
    count, total, cards = sum_by_unit(context, rents, "monthly_amount", group_by_unit(rents))
    if not cards:
        return Answer([_("No matching rent is being charged.")])
    unit_summary = _("The rent of {unit} is {amount} a month.").format(
        unit=f"{cards[0].subtitle} {cards[0].unit_label}", amount=cards[0].value
    )
    if count == 1 or context.query.ranking:
        return Answer([unit_summary], cards[0].value, cards, count)

    summary = ngettext(
        "{count} unit is let for {amount} a month in total.",
        "{count} units are let for {amount} a month in total.",
        count,
    )
    answer = Answer([summary.format(count=count, amount=total)], total, cards, count)
    if context.has_concept("AVERAGE") and not context.query.has_threshold():
        rows = rents.values_list("currency").annotate(
            total=Sum("monthly_amount"), unit_count=Count("unit_id", distinct=True)
        )
        answer.highlight = format_subtotals(
            Subtotal(currency, amount / unit_count, 1) for currency, amount, unit_count in rows
        )
        answer.sentences.append(_("The average is {amount}.").format(amount=answer.highlight))
    return answer


def answer_expiring_leases(context: Context) -> Answer:
    period = context.get_period()
    leases = Lease.objects.filter_by_membership(context.membership).filter(
        context.build_subject_condition("tenant_member")
    )
    if period:
        leases = leases.filter_activated().filter(end_date__range=period, end_date__gte=F("start_date"))
    elif context.has_payer():
        leases = leases.filter(status__in=[LeaseStatus.ACTIVE, LeaseStatus.EXPIRED])
    elif context.has_concept("EXPIRED"):
        leases = leases.filter(status=LeaseStatus.EXPIRED)
    else:
        period = (context.today, context.today + timedelta(max(EXPIRY_THRESHOLD_DAYS)))
        leases = filter_expiring(leases, *period)

    count = leases.count()
    rows = list_payer_rows(context, leases.order_by("end_date", "id"), "end_date")
    if period:
        summary = ngettext("{count} lease ends in this period.", "{count} leases end in this period.", count)
        sentences = [summary.format(count=count) if count else _("No leases end in this period.")]
    elif context.has_payer():
        sentences = list(map(_describe_lease, rows[:MAX_DESCRIBED_COUNT])) or [_("There is no active lease.")]
    else:
        summary = ngettext("{count} lease has expired.", "{count} leases have expired.", count)
        sentences = [summary.format(count=count)]
    return Answer(sentences, records=list(map(_build_lease_card, rows)), record_count=count, period=period)


def _describe_lease(row: dict[str, Any]) -> str:
    names = {"name": row["payer_name"], "unit": f"{row['property_name']} {row['unit_label']}"}
    if row["end_date"] is None:
        return _("The lease of {name} for {unit} has no end date.").format(**names)
    return _("The last day of the lease of {name} for {unit} is {date}.").format(
        date=format_date(row["end_date"]), **names
    )


def _build_lease_card(row: dict[str, Any]) -> RecordCard:
    return RecordCard(
        RecordType.LEASE,
        row["id"],
        title=row["payer_name"],
        subtitle=row["property_name"],
        value=format_date(row["end_date"]) if row["end_date"] else "",
        unit_label=row["unit_label"],
    )
