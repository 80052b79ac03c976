from lintel.alerts.views import AlertViewSet
from lintel.core.views import create_router

router = create_router()
router.register("alerts", AlertViewSet, "alert")
urlpatterns = router.urls
