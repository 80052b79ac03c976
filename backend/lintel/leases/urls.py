from lintel.core.views import create_router
from lintel.leases.views.clauses import ClauseViewSet
from lintel.leases.views.leases import LeaseViewSet
from lintel.leases.views.life_cycle import LeaseLifeCycleViewSet

router = create_router()
router.register("leases", LeaseViewSet, "leases")
router.register("leases", LeaseLifeCycleViewSet, "lease-life-cycle")
router.register("clauses", ClauseViewSet, "clauses")
urlpatterns = router.urls
