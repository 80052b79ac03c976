from typing import Any

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.billing.filters import UnitRecordFilter
from lintel.core.search import SearchFilter
from lintel.leases.choices import LeaseStatus, LeaseStatusFilter
from lintel.leases.models import LeaseQuerySet
from lintel.leases.selectors import filter_expiring


class LeaseFilter(UnitRecordFilter):
    schedule = filters.UUIDFilter("schedule_id")
    status = filters.ChoiceFilter(choices=LeaseStatusFilter.choices, method="filter_by_status")
    search = SearchFilter()

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.form.cleaned_data.get("unit"):
            queryset = queryset.order_by("-start_date", "-id")
        return super().filter_queryset(queryset)

    def filter_by_status(self, leases: LeaseQuerySet, name: str, status: str) -> LeaseQuerySet:
        if status == LeaseStatusFilter.EXPIRING:
            return filter_expiring(leases, self.get_membership().portfolio.get_today())
        if status == LeaseStatusFilter.UPCOMING:
            return leases.filter(status=LeaseStatus.ACTIVE, is_current=False).order_by("start_date", "id")
        return leases.filter(status=status)
