from django.urls import path

from lintel.core.views import create_router
from lintel.devices.views.devices import DeviceViewSet
from lintel.devices.views.reports import DeviceReportView
from lintel.devices.views.schedules import DeviceScheduleViewSet

router = create_router()
router.register("devices", DeviceViewSet, "device")
router.register("device-schedules", DeviceScheduleViewSet, "device-schedule")
urlpatterns = [path("devices/<uuid:pk>/readings", DeviceReportView.as_view()), *router.urls]
