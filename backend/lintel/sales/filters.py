from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from lintel.billing.filters import AccountRecordFilter
from lintel.billing.models import BillingAccount
from lintel.billing.selectors.search import build_account_search_condition
from lintel.sales.choices import SaleStatus
from lintel.sales.models import PaymentPlan


class PaymentPlanFilter(AccountRecordFilter):
    status = filters.MultipleChoiceFilter(choices=SaleStatus.choices, distinct=False)
    is_overdue = filters.BooleanFilter(method="filter_by_overdue")

    def build_search_condition(self, query: str) -> Q:
        # Few accounts have a plan, so the join is cheaper than listing the matching accounts first.
        return build_account_search_condition(query, "billing_account__")

    def filter_by_overdue(
        self, plans: QuerySet[PaymentPlan], name: str, is_overdue: bool
    ) -> QuerySet[PaymentPlan]:
        accounts = BillingAccount.objects.filter_by_membership(self.get_membership()).filter_overdue()
        if is_overdue:
            return plans.filter(billing_account__in=accounts)
        return plans.exclude(billing_account__in=accounts)


class MilestoneFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
