from typing import Any, cast

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from lintel.billing.choices import (
    ChargeKind,
    InvoiceKind,
    InvoiceOrdering,
    InvoiceStatusFilter,
    PaymentKind,
    PaymentMethod,
)
from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.models.invoices import STATUS_CONDITIONS
from lintel.billing.models.payment_reports import PaymentReportStatus
from lintel.billing.models.schedules import build_running_condition
from lintel.billing.selectors.search import (
    build_account_search_condition,
    build_numbered_search_condition,
    build_payer_search_condition,
)
from lintel.core.search import build_search_condition
from lintel.portfolios.models import Membership
from lintel.portfolios.permissions import MemberRequest

OPEN_FILTERS = (
    InvoiceStatusFilter.OPEN,
    InvoiceStatusFilter.OVERDUE,
    InvoiceStatusFilter.DUE,
    InvoiceStatusFilter.IN_GRACE,
)


class UnitRecordFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
    unit = filters.UUIDFilter("unit_id")

    def get_membership(self) -> Membership:
        return cast(MemberRequest, self.request).membership


class BillingAccountFilter(UnitRecordFilter):
    payer_member = filters.UUIDFilter("payer_member_id")
    has_balance = filters.BooleanFilter(method="filter_by_balance")
    search = filters.CharFilter(method="filter_by_search", max_length=200)

    def filter_by_balance(self, accounts: QuerySet[Any], name: str, has_balance: bool) -> QuerySet[Any]:
        return accounts.filter(Q(balance_due__gt=0) if has_balance else Q(balance_due=0))

    def filter_by_search(self, accounts: QuerySet[Any], name: str, query: str) -> QuerySet[Any]:
        return accounts.filter(build_account_search_condition(query))


class AccountRecordFilter(UnitRecordFilter):
    billing_account = filters.UUIDFilter("billing_account_id")
    search = filters.CharFilter(method="filter_by_search", max_length=200)

    def filter_by_search(self, records: QuerySet[Any], name: str, query: str) -> QuerySet[Any]:
        return records.filter(self.build_search_condition(query))

    def build_search_condition(self, query: str) -> Q:
        return build_payer_search_condition(self.get_membership(), query)


class NumberedRecordFilter(AccountRecordFilter):
    def build_search_condition(self, query: str) -> Q:
        return build_numbered_search_condition(self.get_membership(), query)


class ChargeScheduleFilter(AccountRecordFilter):
    kind = filters.ChoiceFilter(choices=ChargeKind.choices)
    is_active = filters.BooleanFilter(method="filter_by_activity")

    def filter_by_activity(
        self, schedules: QuerySet[ChargeSchedule], name: str, is_active: bool
    ) -> QuerySet[Any]:
        is_running = build_running_condition(self.get_membership().portfolio.get_today())
        return schedules.filter(is_running if is_active else ~is_running)


class InvoiceFilter(NumberedRecordFilter):
    schedule = filters.UUIDFilter("schedule_id")
    kind = filters.ChoiceFilter(choices=InvoiceKind.choices)
    status = filters.ChoiceFilter(choices=InvoiceStatusFilter.choices, method="filter_by_status")
    ordering = filters.ChoiceFilter(choices=InvoiceOrdering.choices, method="order_invoices")

    def filter_by_status(self, invoices: QuerySet[Invoice], name: str, status: str) -> QuerySet[Invoice]:
        invoices = invoices.filter(STATUS_CONDITIONS[status])
        if status in OPEN_FILTERS:
            return invoices.order_by("overdue_date", "id")
        if status in (InvoiceStatusFilter.PAID, InvoiceStatusFilter.VOID):
            return self.order_invoices(invoices, name, InvoiceOrdering.NEWEST_DUE_FIRST)
        return invoices

    def order_invoices(self, invoices: QuerySet[Invoice], name: str, ordering: str) -> QuerySet[Invoice]:
        if ordering == InvoiceOrdering.NEWEST_DUE_FIRST:
            return invoices.order_by("-expected_date", "-id")
        return invoices.order_by("expected_date", "id")


class PaymentFilter(NumberedRecordFilter):
    kind = filters.ChoiceFilter(choices=PaymentKind.choices)
    method = filters.ChoiceFilter(choices=PaymentMethod.choices)

    def build_search_condition(self, query: str) -> Q:
        return super().build_search_condition(query) | build_search_condition(query, "search_text")


class PaymentReportFilter(AccountRecordFilter):
    status = filters.ChoiceFilter(choices=PaymentReportStatus.choices)
