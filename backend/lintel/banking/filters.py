from typing import Any

from django_filters import rest_framework as filters

from lintel.banking.choices import BankLineGroup
from lintel.banking.models import BankLineQuerySet
from lintel.core.search import SearchFilter


class BankLineFilter(filters.FilterSet):
    bank_import = filters.UUIDFilter()
    group = filters.ChoiceFilter(choices=BankLineGroup.choices, method="filter_group")
    search = SearchFilter()

    def filter_group(self, lines: BankLineQuerySet, name: str, group: str) -> BankLineQuerySet:
        request: Any = self.request
        return lines.filter_by_group(request.membership.portfolio_id, group)
