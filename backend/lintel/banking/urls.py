from lintel.banking.views import BankImportViewSet, BankLineViewSet
from lintel.core.views import create_router

router = create_router()
router.register("bank-imports", BankImportViewSet, "bank-import")
router.register("bank-lines", BankLineViewSet, "bank-line")
urlpatterns = router.urls
