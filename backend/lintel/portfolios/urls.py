from lintel.core.views import create_router
from lintel.portfolios.views import MembershipViewSet, MemberViewSet, NewPortfolioViewSet

router = create_router()
router.register("memberships", MembershipViewSet, "membership")
router.register("portfolios", NewPortfolioViewSet, "new-portfolio")
router.register("members", MemberViewSet, "member")
urlpatterns = router.urls
