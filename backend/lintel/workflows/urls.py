from lintel.core.views import create_router
from lintel.workflows.views.members import MemberViewSet
from lintel.workflows.views.portfolios import PortfolioSettingsViewSet
from lintel.workflows.views.properties import PropertyViewSet
from lintel.workflows.views.units import UnitViewSet
from lintel.workflows.views.users import OwnMembershipViewSet, UserDeletionViewSet

router = create_router()
router.register("properties", PropertyViewSet, "property")
router.register("units", UnitViewSet, "unit")
router.register("members", MemberViewSet, "member")
router.register("memberships", OwnMembershipViewSet, "own-membership")
router.register("portfolios", PortfolioSettingsViewSet, "portfolio-settings")
router.register("auth", UserDeletionViewSet, "user-deletion")
urlpatterns = router.urls
