from lintel.billing.views.accounts import (
    AccountStatementViewSet,
    BillingAccountViewSet,
    PayerChangeViewSet,
    UnitStatementViewSet,
)
from lintel.billing.views.invoices import AdjustmentViewSet, InvoiceViewSet
from lintel.billing.views.late_fee_rules import PropertyLateFeeViewSet
from lintel.billing.views.payment_reports import PaymentReportViewSet
from lintel.billing.views.payments import PaymentViewSet, RefundViewSet
from lintel.billing.views.rent_increases import RentIncreaseViewSet
from lintel.billing.views.schedules import ChargeScheduleViewSet
from lintel.core.views import create_router

router = create_router()
router.register("billing-accounts", BillingAccountViewSet, "billing-account")
router.register("billing-accounts", AccountStatementViewSet, "account-movement")
router.register("units", UnitStatementViewSet, "unit-movement")
router.register("payer-changes", PayerChangeViewSet, "payer-change")
router.register("charge-schedules", ChargeScheduleViewSet, "charge-schedule")
router.register("properties", PropertyLateFeeViewSet, "property-late-fee")
router.register("rent-increases", RentIncreaseViewSet, "rent-increase")
router.register("invoices", InvoiceViewSet, "invoice")
router.register("adjustments", AdjustmentViewSet, "adjustment")
router.register("payments", PaymentViewSet, "payment")
router.register("payment-reports", PaymentReportViewSet, "payment-report")
router.register("refunds", RefundViewSet, "refund")
urlpatterns = router.urls
