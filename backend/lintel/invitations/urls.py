from lintel.core.views import create_router
from lintel.invitations.views import InvitationViewSet, MemberInvitationViewSet

router = create_router()
router.register("members", MemberInvitationViewSet, "member-invitation")
router.register("invitations", InvitationViewSet, "invitation")
urlpatterns = router.urls
