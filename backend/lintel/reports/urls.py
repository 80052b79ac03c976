from django.urls import path

from lintel.core.views import create_router
from lintel.reports.views.dashboard import DashboardView
from lintel.reports.views.property_overview import PropertyOverviewViewSet

router = create_router()
router.register("properties", PropertyOverviewViewSet, "property-overview")
urlpatterns = [path("dashboard", DashboardView.as_view()), *router.urls]
