from lintel.core.views import create_router
from lintel.documents.views import MediaViewSet

router = create_router()
router.register("media", MediaViewSet, "media")
urlpatterns = router.urls
