from lintel.core.views import create_router
from lintel.messaging.views.announcements import AnnouncementViewSet, InvoiceReminderViewSet
from lintel.messaging.views.inbox import InboxMessageViewSet
from lintel.messaging.views.settings import MessageTemplateViewSet, ReminderRuleViewSet

router = create_router()
router.register("announcements", AnnouncementViewSet, "announcement")
router.register("invoices", InvoiceReminderViewSet, "invoice-reminder")
router.register("messages", InboxMessageViewSet, "message")
router.register("templates", MessageTemplateViewSet, "template")
router.register("reminder-rules", ReminderRuleViewSet, "reminder-rule")
urlpatterns = router.urls
