from django_filters import rest_framework as filters

from lintel.core.search import SearchFilter


class PropertyFilter(filters.FilterSet):
    is_active = filters.BooleanFilter("archived_at", "isnull")
    search = SearchFilter()


class UnitFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
    search = SearchFilter()
