from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.notifications import services
from lintel.notifications.models import Notification, NotificationPreference
from lintel.notifications.selectors import count_unread_notifications, list_preferences
from lintel.notifications.serializers import (
    NotificationPreferenceSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.users.authentication import UserRequest


class NotificationViewSet(PortfolioViewSet[Notification]):
    queryset = Notification.objects.order_by("-created_at", "-id")
    serializer_class = NotificationSerializer

    @read_operation("listNotifications", ANY_MEMBER)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("countUnreadNotifications", ANY_MEMBER, responses=UnreadCountSerializer)
    @action(["get"], detail=False, url_path="unread-count")
    def count_unread(self, request: MemberRequest) -> Response:
        return Response({"unread_count": count_unread_notifications(request.membership)})

    @write_operation("markNotificationRead", ANY_MEMBER, responses={204: None})
    @action(["post"], detail=True, url_path="read")
    def mark_read(self, request: MemberRequest, pk: UUID) -> Response:
        services.mark_notifications_read(self.get_queryset().filter(id=self.get_object().id))
        return Response(status=204)

    @write_operation("markAllNotificationsRead", ANY_MEMBER, responses={204: None})
    @action(["post"], detail=False, url_path="read")
    def mark_all_read(self, request: MemberRequest) -> Response:
        services.mark_notifications_read(self.get_queryset())
        return Response(status=204)


class NotificationPreferenceViewSet(BaseViewSet[NotificationPreference]):
    permission_classes = [IsAuthenticated]
    serializer_class = NotificationPreferenceSerializer
    pagination_class = None
    filter_backends = []

    @extend_schema(operation_id="listNotificationPreferences")
    def list(self, request: UserRequest) -> Response:
        return Response(NotificationPreferenceSerializer(list_preferences(request.user), many=True).data)

    @extend_schema(operation_id="setNotificationPreference", responses={204: None})
    def create(self, request: UserRequest) -> Response:
        services.set_preference(request.user, **self.validate_body(NotificationPreferenceSerializer))
        return Response(status=204)
