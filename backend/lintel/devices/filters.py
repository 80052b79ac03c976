from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import SearchFilter
from lintel.devices.choices import DeviceKind, SensorType
from lintel.devices.models import Device, build_online_condition


class DeviceFilter(filters.FilterSet):
    kind = filters.MultipleChoiceFilter(choices=DeviceKind.choices, distinct=False)
    sensor_type = filters.ChoiceFilter(choices=SensorType.choices)
    online = filters.BooleanFilter(method="filter_online")
    search = SearchFilter("search_text", "property__search_text")

    def filter_online(self, devices: QuerySet[Device], name: str, is_online: bool) -> QuerySet[Device]:
        condition = build_online_condition()
        return devices.filter(condition if is_online else ~condition)


class DeviceScheduleFilter(filters.FilterSet):
    device = filters.UUIDFilter("device_id")
    property = filters.UUIDFilter("device__property_id")
