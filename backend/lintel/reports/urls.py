from django.urls import path

from lintel.core.views import create_router
from lintel.reports.views.dashboard import DashboardView
from lintel.reports.views.ledger import LedgerReportViewSet, PayerStatementViewSet
from lintel.reports.views.property_overview import PropertyOverviewViewSet
from lintel.reports.views.receivables import ReceivablesReportViewSet
from lintel.reports.views.search import SearchViewSet

router = create_router()
router.register("properties", PropertyOverviewViewSet, "property-overview")
router.register("reports", LedgerReportViewSet, "ledger-report")
router.register("reports", ReceivablesReportViewSet, "receivables-report")
router.register("billing-accounts", PayerStatementViewSet, "payer-statement")
urlpatterns = [
    path("dashboard", DashboardView.as_view()),
    path("search", SearchViewSet.as_view({"get": "search_records"})),
    *router.urls,
]
