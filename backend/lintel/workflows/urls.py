from lintel.core.views import create_router
from lintel.workflows.views.properties import PropertyViewSet
from lintel.workflows.views.units import UnitViewSet

router = create_router()
router.register("properties", PropertyViewSet, "property")
router.register("units", UnitViewSet, "unit")
urlpatterns = router.urls
