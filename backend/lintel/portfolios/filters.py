from datetime import date, datetime, time
from typing import cast
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.models import RecordType
from lintel.portfolios.models import ActivityLog
from lintel.portfolios.permissions import MemberRequest


class ActivityFilter(filters.FilterSet):
    member = filters.UUIDFilter("member_id")
    property = filters.UUIDFilter("audience_property_id")
    target_type = filters.MultipleChoiceFilter(choices=RecordType.choices, distinct=False)
    start_date = filters.DateFilter(method="filter_by_date")
    end_date = filters.DateFilter(method="filter_by_date")

    def filter_by_date(self, entries: QuerySet[ActivityLog], name: str, day: date) -> QuerySet[ActivityLog]:
        time_zone = ZoneInfo(cast(MemberRequest, self.request).membership.portfolio.time_zone)
        if name == "start_date":
            return entries.filter(created_at__gte=datetime.combine(day, time.min, time_zone))
        return entries.filter(created_at__lte=datetime.combine(day, time.max, time_zone))
