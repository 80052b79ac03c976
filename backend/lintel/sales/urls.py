from lintel.core.views import create_router
from lintel.sales.views import MilestoneViewSet, PaymentPlanViewSet, PlanTemplateViewSet

router = create_router()
router.register("payment-plans", PaymentPlanViewSet, "payment-plan")
router.register("milestones", MilestoneViewSet, "milestone")
router.register("plan-templates", PlanTemplateViewSet, "plan-template")
urlpatterns = router.urls
