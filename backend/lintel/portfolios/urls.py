from django.urls import path

from lintel.core.views import create_router
from lintel.portfolios.views import ActivityViewSet, MembershipViewSet, NewPortfolioViewSet, RoleRulesView

router = create_router()
router.register("memberships", MembershipViewSet, "membership")
router.register("portfolios", NewPortfolioViewSet, "new-portfolio")
router.register("activity", ActivityViewSet, "activity")
urlpatterns = [*router.urls, path("roles", RoleRulesView.as_view())]
