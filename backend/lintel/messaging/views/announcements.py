from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.models import Invoice
from lintel.messaging.models import Announcement
from lintel.messaging.selectors.audiences import find_audience_members
from lintel.messaging.selectors.deliveries import list_deliveries, refresh_small_announcements
from lintel.messaging.selectors.previews import preview_announcement
from lintel.messaging.serializers.announcements import (
    AnnouncementPreviewSerializer,
    AnnouncementSerializer,
    AudienceSerializer,
    DeliveryQuerySerializer,
    DeliverySerializer,
    RecipientCountSerializer,
    SendAnnouncementSerializer,
    SendReminderSerializer,
)
from lintel.messaging.services.announcements import build_announcement, retry_announcement, send_announcement
from lintel.messaging.services.reminders import send_invoice_reminder
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class AnnouncementViewSet(PortfolioViewSet[Announcement]):
    queryset = (
        Announcement.objects.select_related("sender")
        .defer("queued_member_ids", "unit_ids", "property_ids")
        .order_by("-created_at", "-id")
    )
    serializer_class = AnnouncementSerializer

    @read_operation("listAnnouncements", Permission.SEND_MESSAGES)
    def list(self, request: MemberRequest) -> Response:
        page = self.paginate_queryset(self.get_queryset()) or []
        refresh_small_announcements(page)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @read_operation("getAnnouncement", Permission.SEND_MESSAGES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        announcement = self.get_object()
        refresh_small_announcements([announcement])
        return self.build_response(announcement)

    @write_operation(
        "sendAnnouncement",
        Permission.SEND_MESSAGES,
        request=SendAnnouncementSerializer,
        responses={201: AnnouncementSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        announcement = send_announcement(request.membership, **self.validate_body(SendAnnouncementSerializer))
        return self.build_response(announcement, 201)

    @read_operation(
        "countRecipients",
        Permission.SEND_MESSAGES,
        request=AudienceSerializer,
        responses=RecipientCountSerializer,
    )
    @action(["post"], detail=False, url_path="recipient-count")
    def count_recipients(self, request: MemberRequest) -> Response:
        announcement = build_announcement(request.membership, **self.validate_body(AudienceSerializer))
        return Response({"recipient_count": find_audience_members(announcement).count()})

    @read_operation(
        "previewAnnouncement",
        Permission.SEND_MESSAGES,
        request=SendAnnouncementSerializer,
        responses=AnnouncementPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def get_preview(self, request: MemberRequest) -> Response:
        announcement = build_announcement(
            request.membership, **self.validate_body(SendAnnouncementSerializer)
        )
        preview = preview_announcement(request.membership, announcement)
        return Response(AnnouncementPreviewSerializer(preview).data)

    @read_operation(
        "listDeliveries",
        Permission.SEND_MESSAGES,
        parameters=[DeliveryQuerySerializer],
        responses=DeliverySerializer(many=True),
    )
    @action(["get"], detail=True, url_path="deliveries")
    def get_deliveries(self, request: MemberRequest, pk: UUID) -> Response:
        deliveries = list_deliveries(self.get_object(), **self.validate_query(DeliveryQuerySerializer))
        return self.build_page_response(deliveries, DeliverySerializer)

    @write_operation("retryAnnouncement", Permission.SEND_MESSAGES, responses={204: None})
    @action(["post"], detail=True, url_path="retry")
    def retry_deliveries(self, request: MemberRequest, pk: UUID) -> Response:
        retry_announcement(request.membership, self.get_object().id)
        return Response(status=204)


class InvoiceReminderViewSet(PortfolioViewSet[Invoice]):
    queryset = Invoice.objects.select_related("property", "billing_account__payer_member")

    @write_operation(
        "sendInvoiceReminder",
        Permission.SEND_MESSAGES,
        request=SendReminderSerializer,
        responses={201: AnnouncementSerializer},
    )
    @action(["post"], detail=True, url_path="reminder")
    def send_reminder(self, request: MemberRequest, pk: UUID) -> Response:
        invoice = self.get_object()
        reminder = send_invoice_reminder(
            request.membership, invoice, **self.validate_body(SendReminderSerializer)
        )
        return Response(AnnouncementSerializer(reminder).data, 201)
