from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import SearchFilter
from lintel.properties.models import IS_VACANT, Unit


class PropertyFilter(filters.FilterSet):
    is_active = filters.BooleanFilter("archived_at", "isnull")
    search = SearchFilter()


class UnitFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
    search = SearchFilter()
    is_vacant = filters.BooleanFilter(method="filter_by_vacancy")

    def filter_by_vacancy(self, units: QuerySet[Unit], name: str, is_vacant: bool) -> QuerySet[Unit]:
        return units.filter(IS_VACANT if is_vacant else ~IS_VACANT)
