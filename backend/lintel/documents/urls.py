from django.urls import path

from lintel.core.views import create_router
from lintel.documents.views.documents import DocumentViewSet
from lintel.documents.views.media import MediaViewSet
from lintel.documents.views.share_links import ShareLinkViewSet, open_shared_document

router = create_router()
router.register("media", MediaViewSet, "media")
router.register("documents", DocumentViewSet, "documents")
router.register("share-links", ShareLinkViewSet, "share-links")
urlpatterns = [*router.urls, path("shared/<path:token>", open_shared_document, name="shared-document")]
