from lintel.core.views import create_router
from lintel.maintenance.views import QuoteViewSet, WorkOrderViewSet

router = create_router()
router.register("work-orders", WorkOrderViewSet, "work-order")
router.register("quotes", QuoteViewSet, "quote")
urlpatterns = router.urls
