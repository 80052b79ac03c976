from django_filters import rest_framework as filters

from lintel.maintenance.choices import WorkOrderStatus
from lintel.maintenance.models import WorkOrderQuerySet, build_late_condition
from lintel.maintenance.selectors import search_work_orders
from lintel.portfolios.permissions import MemberRequest


class WorkOrderFilter(filters.FilterSet):
    request: MemberRequest

    status = filters.MultipleChoiceFilter(choices=WorkOrderStatus.choices, distinct=False)
    is_late = filters.BooleanFilter(method="filter_late")
    property = filters.UUIDFilter("property_id")
    unit = filters.UUIDFilter("unit_id")
    vendor_member = filters.UUIDFilter("vendor_member_id")
    search = filters.CharFilter(method="filter_search", max_length=200)

    def filter_late(self, orders: WorkOrderQuerySet, name: str, is_late: bool) -> WorkOrderQuerySet:
        return orders.filter_late() if is_late else orders.exclude(build_late_condition())

    def filter_search(self, orders: WorkOrderQuerySet, name: str, query: str) -> WorkOrderQuerySet:
        return search_work_orders(orders, self.request.membership, query)
