from django_filters import rest_framework as filters


class ExpenseFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
    unit = filters.UUIDFilter("unit_id")
    is_recurring = filters.BooleanFilter(
        "next_date", "isnull", exclude=True, help_text="Only the first expense of each running series."
    )


class ExchangeRateFilter(filters.FilterSet):
    currency = filters.CharFilter(max_length=3)
