from lintel.core.views import create_router
from lintel.invitations.views import BulkInvitationViewSet, InvitationViewSet, MemberInvitationViewSet

router = create_router()
router.register("members", MemberInvitationViewSet, "member-invitation")
router.register("invitations", InvitationViewSet, "invitation")
router.register("invitations/bulk", BulkInvitationViewSet, "bulk-invitation")
urlpatterns = router.urls
