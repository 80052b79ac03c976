from lintel.core.views import create_router
from lintel.users.views.account import CurrentUserViewSet, SessionViewSet
from lintel.users.views.sign_in import SignInViewSet

router = create_router()
router.register("auth", SignInViewSet, "sign-in")
router.register("auth", CurrentUserViewSet, "current-user")
router.register("auth/sessions", SessionViewSet, "session")
urlpatterns = router.urls
