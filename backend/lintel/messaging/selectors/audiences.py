"""Who an announcement addresses, and the values of their variables."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from lintel.billing.models import BillingAccount, Invoice, PaymentReport
from lintel.billing.models.invoices import InvoiceQuerySet
from lintel.billing.models.payment_reports import PaymentReportStatus
from lintel.billing.selectors.accounts import find_next_invoices
from lintel.messaging.choices import AudienceType
from lintel.messaging.models import Announcement
from lintel.messaging.rendering import BILLING_VARIABLES, TemplateValues
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Role
from lintel.properties.models import Unit

PAYER_PATH = "billing_account__payer_member"

# The key None stands for the payer of an account that has none yet.
ValuesByMember = dict[UUID | None, TemplateValues]


def find_audience_members(announcement: Announcement) -> QuerySet[Membership]:
    members = Membership.objects.filter_active().filter(portfolio_id=announcement.portfolio_id)
    if announcement.audience == AudienceType.VENDORS:
        return members.filter(role=Role.VENDOR)
    condition = Q()
    for rows, member_column, _ in _list_member_sources(announcement):
        condition |= Q(id__in=rows.values(member_column))
    return members.filter(condition)


def find_remindable_invoices(portfolio_id: UUID) -> InvoiceQuerySet:
    """Return the unpaid invoices that have an active payer and no pending payment report."""
    pending_reports = PaymentReport.objects.filter(
        billing_account=OuterRef("billing_account"), status=PaymentReportStatus.PENDING
    )
    return Invoice.objects.filter(
        ~Exists(pending_reports),
        portfolio_id=portfolio_id,
        outstanding_amount__gt=0,
        due_date__isnull=False,
        billing_account__payer_member__isnull=False,
        billing_account__payer_member__removed_at=None,
    )


def load_audience_values(
    announcement: Announcement, member_ids: Collection[UUID], variables: Collection[str]
) -> ValuesByMember:
    """Return the values, except `name`, of those of `member_ids` whom `announcement` still addresses."""
    if announcement.is_reminder():
        return _load_reminder_values(announcement, member_ids)
    if announcement.audience == AudienceType.VENDORS:
        return {member_id: TemplateValues() for member_id in member_ids}
    values: ValuesByMember = defaultdict(TemplateValues)
    for rows, member_column, label_column in _list_member_sources(announcement):
        member_rows = rows.filter(**{f"{member_column}__in": member_ids})
        for member_id, name, label in member_rows.values_list(member_column, "property__name", label_column):
            values[member_id].unit_names.add(f"{name} {label}")
    if BILLING_VARIABLES.intersection(variables):
        accounts = BillingAccount.objects.filter(_build_scope_condition(announcement, "unit_id"))
        _add_balances(values, accounts.filter(payer_member__in_ids=list(values)))
    return dict(values)


def load_unit_values(unit: Unit, member: Membership | None) -> TemplateValues:
    values = TemplateValues(member.display_name if member else "", {unit.get_full_label()})
    _add_balances({member.id if member else None: values}, unit.billing_accounts.filter(payer_member=member))
    return values


def _build_scope_condition(announcement: Announcement, unit_column: str) -> Q:
    condition = Q(portfolio_id=announcement.portfolio_id, property__archived_at=None)
    if announcement.property_ids is not None:
        condition &= Q(property_id__in=announcement.property_ids)
    if announcement.unit_ids is not None:
        condition &= Q(**{f"{unit_column}__in": announcement.unit_ids})
    return condition


def _list_member_sources(announcement: Announcement) -> list[tuple[QuerySet[Any], str, str]]:
    """Return (rows, member column, unit label column) for each table that names the audience."""
    if announcement.audience == AudienceType.ARREARS:
        accounts = BillingAccount.objects.filter(_build_scope_condition(announcement, "unit_id"))
        return [(accounts.filter_overdue(), "payer_member", "unit__label")]
    units = Unit.objects.filter(_build_scope_condition(announcement, "id"))
    tenants, owners = (units, "tenant_member", "label"), (units, "owner_member", "label")
    if announcement.audience == AudienceType.TENANTS:
        return [tenants]
    if announcement.audience == AudienceType.OWNERS:
        return [owners]
    return [tenants, owners]


def _add_balances(values: ValuesByMember, accounts: QuerySet[BillingAccount]) -> None:
    """Add each payer's balance due on `accounts` or, with nothing due, their next scheduled invoice."""
    payer_ids = {}
    rows = accounts.values_list("id", "payer_member", "balance_due", "currency", "oldest_due_date")
    for account_id, payer_id, balance_due, currency, oldest_due_date in rows:
        payer_ids[account_id] = payer_id
        if balance_due:
            values[payer_id].add_amount(balance_due, currency, oldest_due_date)

    next_invoices = find_next_invoices(
        [account_id for account_id, payer_id in payer_ids.items() if not values[payer_id].amounts_by_currency]
    )
    account_ids = {invoice: account_id for account_id, invoice in next_invoices.items() if invoice.due_date}
    for invoice in sorted(account_ids, key=lambda invoice: (invoice.due_date, invoice.number)):
        payer_values = values[payer_ids[account_ids[invoice]]]
        if not payer_values.amounts_by_currency:
            payer_values.add_amount(invoice.outstanding_amount, invoice.currency, invoice.due_date)


def _load_reminder_values(announcement: Announcement, member_ids: Collection[UUID]) -> ValuesByMember:
    invoices = find_remindable_invoices(announcement.portfolio_id).filter(
        reminders__announcement=announcement, billing_account__payer_member__in=member_ids
    )
    values: ValuesByMember = defaultdict(TemplateValues)
    for payer_id, property_name, label, amount, currency, due_date in invoices.values_list(
        PAYER_PATH, "property__name", "unit__label", "outstanding_amount", "currency", "due_date"
    ):
        values[payer_id].unit_names.add(f"{property_name} {label}")
        values[payer_id].add_amount(amount, currency, due_date)
    return dict(values)
