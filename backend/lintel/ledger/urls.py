from lintel.core.views import create_router
from lintel.ledger.views import BooksViewSet, ExchangeRateViewSet, ExpenseViewSet

router = create_router()
router.register("expenses", ExpenseViewSet)
router.register("exchange-rates", ExchangeRateViewSet)
router.register("ledger", BooksViewSet, "books")
urlpatterns = router.urls
