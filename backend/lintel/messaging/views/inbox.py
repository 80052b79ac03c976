from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.messaging.models import InboxMessage
from lintel.messaging.serializers.announcements import InboxMessageSerializer
from lintel.messaging.services.inbox import mark_messages_read
from lintel.notifications.selectors import MAX_UNREAD_COUNT
from lintel.notifications.serializers import UnreadCountSerializer
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest


class InboxMessageViewSet(PortfolioViewSet[InboxMessage]):
    queryset = InboxMessage.objects.order_by("-created_at", "-id")
    serializer_class = InboxMessageSerializer

    @read_operation("listMessages", ANY_MEMBER)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("getMessage", ANY_MEMBER)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation("countUnreadMessages", ANY_MEMBER, responses=UnreadCountSerializer)
    @action(["get"], detail=False, url_path="unread-count")
    def count_unread(self, request: MemberRequest) -> Response:
        return Response({"unread_count": self.get_queryset().filter(read_at=None)[:MAX_UNREAD_COUNT].count()})

    @write_operation("markMessageRead", ANY_MEMBER, responses={204: None})
    @action(["post"], detail=True, url_path="read")
    def mark_read(self, request: MemberRequest, pk: UUID) -> Response:
        mark_messages_read(request.membership, self.get_queryset().filter(id=self.get_object().id))
        return Response(status=204)

    @write_operation("markAllMessagesRead", ANY_MEMBER, responses={204: None})
    @action(["post"], detail=False, url_path="read")
    def mark_all_read(self, request: MemberRequest) -> Response:
        mark_messages_read(request.membership, self.get_queryset())
        return Response(status=204)
