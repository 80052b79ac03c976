from lintel.core.views import create_router
from lintel.notifications.views import NotificationPreferenceViewSet, NotificationViewSet

router = create_router()
router.register("notifications", NotificationViewSet, "notification")
router.register("notification-preferences", NotificationPreferenceViewSet, "notification-preference")
urlpatterns = router.urls
