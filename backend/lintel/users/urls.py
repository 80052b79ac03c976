from lintel.core.views import create_router
from lintel.users.views import CurrentUserViewSet, SignInViewSet

router = create_router()
router.register("auth", SignInViewSet, "sign-in")
router.register("auth", CurrentUserViewSet, "current-user")
urlpatterns = router.urls
