from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.filters import ChargeScheduleFilter
from lintel.billing.models import ChargeSchedule
from lintel.billing.models.schedules import build_running_condition
from lintel.billing.serializers.schedules import (
    ChangeChargeScheduleSerializer,
    ChargeSchedulePreviewSerializer,
    ChargeScheduleSerializer,
    CreateChargeScheduleSerializer,
    CreateChargeSchedulesSerializer,
    CreatedChargeSchedulesSerializer,
    EndChargeScheduleSerializer,
)
from lintel.billing.services.schedule_changes import change_schedules, end_schedules
from lintel.billing.services.schedule_previews import preview_schedules
from lintel.billing.services.schedules import ScheduleDraft, build_schedule_drafts, create_schedules
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class ChargeScheduleViewSet(PortfolioViewSet[ChargeSchedule]):
    queryset = ChargeSchedule.objects.annotate_names().order_by("-created_at", "-id")
    serializer_class = ChargeScheduleSerializer
    filterset_class = ChargeScheduleFilter

    def get_queryset(self) -> QuerySet[ChargeSchedule]:
        schedules = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return schedules
        return schedules.annotate(
            is_active=build_running_condition(self.request.membership.portfolio.get_today())
        )

    @read_operation("listChargeSchedules", *READ_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        schedules = self.paginate_queryset(self.filter_queryset(self.get_queryset())) or []
        # Only a schedule with a planned change reads its earlier terms. Time zones differ by up to two days.
        earliest_today = request.membership.portfolio.get_today() - timedelta(days=2)
        prefetch_related_objects(
            [item for item in schedules if item.effective_date > max(earliest_today, item.start_date)],
            "earlier_terms",
        )
        return self.get_paginated_response(self.get_serializer(schedules, many=True).data)

    @read_operation("getChargeSchedule", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "createChargeSchedule",
        Permission.MANAGE_BILLING,
        request=CreateChargeScheduleSerializer,
        responses={201: ChargeScheduleSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        draft = ScheduleDraft(**self.validate_body(CreateChargeScheduleSerializer))
        [schedule] = create_schedules(request.membership, [draft])
        return self.build_reloaded_response(schedule, 201)

    @write_operation(
        "createChargeSchedules",
        Permission.MANAGE_BILLING,
        request=CreateChargeSchedulesSerializer,
        responses={201: CreatedChargeSchedulesSerializer},
    )
    @action(["post"], detail=False, url_path="bulk")
    def create_schedules(self, request: MemberRequest) -> Response:
        """Adds the same charge to each of `units`."""
        drafts = build_schedule_drafts(**self.validate_body(CreateChargeSchedulesSerializer))
        return Response(
            {"ids": [schedule.id for schedule in create_schedules(request.membership, drafts)]}, 201
        )

    @read_operation(
        "previewChargeSchedules",
        Permission.MANAGE_BILLING,
        request=CreateChargeSchedulesSerializer,
        responses=ChargeSchedulePreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_schedules(self, request: MemberRequest) -> Response:
        """Shows the invoices that saving the charge would create."""
        drafts = build_schedule_drafts(**self.validate_body(CreateChargeSchedulesSerializer))
        return Response(ChargeSchedulePreviewSerializer(preview_schedules(drafts)).data)

    @write_operation(
        "changeChargeSchedule", Permission.MANAGE_BILLING, request=ChangeChargeScheduleSerializer
    )
    @action(["post"], detail=True, url_path="change")
    def change_schedule(self, request: MemberRequest, pk: UUID) -> Response:
        """Changes the periods that start on or after `effective_date`."""
        schedule = self.get_object()
        changes = self.validate_body(ChangeChargeScheduleSerializer)
        effective_date = changes.pop("effective_date")
        change_schedules(request.membership, {schedule: changes}, effective_date)
        return self.build_reloaded_response(schedule)

    @write_operation("endChargeSchedule", Permission.MANAGE_BILLING, request=EndChargeScheduleSerializer)
    @action(["post"], detail=True, url_path="end")
    def end_schedule(self, request: MemberRequest, pk: UUID) -> Response:
        schedule = self.get_object()
        end_schedules(request.membership, [schedule], **self.validate_body(EndChargeScheduleSerializer))
        return self.build_reloaded_response(schedule)
