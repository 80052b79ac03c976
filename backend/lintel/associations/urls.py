from lintel.associations.views.budgets import BudgetViewSet
from lintel.associations.views.cost_allocations import CostAllocationViewSet, CostShareViewSet
from lintel.associations.views.funds import FundViewSet
from lintel.associations.views.unit_shares import UnitShareViewSet
from lintel.core.views import create_router

router = create_router()
router.register("budgets", BudgetViewSet, "budget")
router.register("cost-allocations", CostAllocationViewSet, "cost-allocation")
router.register("cost-shares", CostShareViewSet, "cost-share")
router.register("funds", FundViewSet, "fund")
router.register("properties", UnitShareViewSet, "unit-share")
urlpatterns = router.urls
