from django_filters import rest_framework as filters


class PropertyRecordFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")


class CostShareFilter(filters.FilterSet):
    invoice = filters.UUIDFilter("invoice_id")
