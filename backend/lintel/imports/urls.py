from lintel.core.views import create_router
from lintel.imports.views import UnitImportViewSet

router = create_router()
router.register("unit-imports", UnitImportViewSet, "unit-import")
urlpatterns = router.urls
