from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, Subquery, Sum
from django.db.models.functions import Coalesce
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.core.money import ZERO
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.sales import serializers
from lintel.sales.choices import SaleStatus
from lintel.sales.filters import MilestoneFilter, PaymentPlanFilter
from lintel.sales.models import Milestone, PaymentPlan, PlanTemplate, Stage
from lintel.sales.selectors import calculate_collections, list_stages, summarize_sales
from lintel.sales.services import milestones, plans, templates

MILESTONE_STAGES = (
    Stage.objects.filter(milestone=OuterRef("id"))
    .exclude(plan__status=SaleStatus.CANCELLED)
    .values("milestone")
)


class PaymentPlanViewSet(PortfolioViewSet[PaymentPlan]):
    queryset = PaymentPlan.objects.annotate_names().order_by("-id")
    serializer_class = serializers.PaymentPlanDetailSerializer
    filterset_class = PaymentPlanFilter

    def build_response(self, record: Any, status: int = 200) -> Response:
        record.stage_list = list_stages(record)
        record.collections = calculate_collections([record])[record.billing_account_id]
        return super().build_response(record, status)

    @read_operation(
        "listPaymentPlans", *READ_PERMISSIONS, responses=serializers.PaymentPlanSerializer(many=True)
    )
    def list(self, request: MemberRequest) -> Response:
        page: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        collections = calculate_collections(page)
        for plan in page:
            plan.collections = collections[plan.billing_account_id]
        return self.get_paginated_response(serializers.PaymentPlanSerializer(page, many=True).data)

    @read_operation("getPaymentPlan", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation(
        "getSalesSummary",
        Permission.VIEW_BILLING,
        parameters=[serializers.SalesSummaryQuerySerializer],
        responses=serializers.SalesSummarySerializer,
    )
    @action(["get"], detail=False, url_path="summary")
    def get_summary(self, request: MemberRequest) -> Response:
        query = self.validate_query(serializers.SalesSummaryQuerySerializer)
        return Response(serializers.SalesSummarySerializer(summarize_sales(request.membership, **query)).data)

    @write_operation(
        "createPaymentPlan",
        Permission.MANAGE_BILLING,
        request=serializers.CreatePaymentPlanSerializer,
        responses={201: serializers.PaymentPlanDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.CreatePaymentPlanSerializer)
        return self.build_reloaded_response(plans.create_plan(request.membership, **body), 201)

    @write_operation(
        "updatePaymentPlan", Permission.MANAGE_BILLING, request=serializers.UpdatePaymentPlanSerializer
    )
    def update(self, request: MemberRequest, pk: UUID) -> Response:
        """Replaces the stages. Each paid stage must be sent with its `id`, unchanged."""
        plan = self.get_object()
        plans.update_plan(
            request.membership, plan, **self.validate_body(serializers.UpdatePaymentPlanSerializer)
        )
        return self.build_reloaded_response(plan)

    @write_operation("confirmSale", Permission.MANAGE_BILLING)
    @action(["post"], detail=True, url_path="confirm")
    def confirm_sale(self, request: MemberRequest, pk: UUID) -> Response:
        """Turns a reservation into a sale."""
        plan = self.get_object()
        plans.confirm_sale(request.membership, plan)
        return self.build_reloaded_response(plan)

    @write_operation(
        "cancelSale", Permission.MANAGE_BILLING, moves_money=True, request=serializers.CancelSaleSerializer
    )
    @action(["post"], detail=True, url_path="cancel")
    def cancel_sale(self, request: MemberRequest, pk: UUID) -> Response:
        plan = self.get_object()
        plans.cancel_sale(request.membership, plan, **self.validate_body(serializers.CancelSaleSerializer))
        return self.build_reloaded_response(plan)

    @write_operation("handOverUnit", Permission.MANAGE_BILLING)
    @action(["post"], detail=True, url_path="handover")
    def hand_over_unit(self, request: MemberRequest, pk: UUID) -> Response:
        plan = self.get_object()
        plans.hand_over_unit(request.membership, plan)
        return self.build_reloaded_response(plan)


class MilestoneViewSet(PortfolioViewSet[Milestone]):
    queryset = (
        Milestone.objects.select_related("property")
        .annotate(
            buyer_count=Coalesce(
                Subquery(MILESTONE_STAGES.annotate(count=Count("plan", distinct=True)).values("count")), 0
            ),
            total_amount=Coalesce(
                Subquery(MILESTONE_STAGES.annotate(total=Sum("amount")).values("total")), ZERO
            ),
        )
        .order_by("property_id", "id")
    )
    serializer_class = serializers.MilestoneSerializer
    filterset_class = MilestoneFilter

    @read_operation("listMilestones", Permission.VIEW_BILLING)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @write_operation(
        "createMilestone",
        Permission.MANAGE_BILLING,
        request=serializers.CreateMilestoneSerializer,
        responses={201: serializers.MilestoneSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.CreateMilestoneSerializer)
        return self.build_reloaded_response(milestones.create_milestone(request.membership, **body), 201)

    @write_operation(
        "updateMilestone", Permission.MANAGE_BILLING, request=serializers.UpdateMilestoneSerializer
    )
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        milestone = self.get_object()
        changes = self.validate_body(serializers.UpdateMilestoneSerializer)
        milestones.update_milestone(request.membership, milestone, **changes)
        return self.build_response(milestone)

    @write_operation(
        "completeMilestone", Permission.MANAGE_BILLING, request=serializers.CompleteMilestoneSerializer
    )
    @action(["post"], detail=True, url_path="complete")
    def complete_milestone(self, request: MemberRequest, pk: UUID) -> Response:
        """Issues every buyer's invoice for the milestone, once."""
        milestone = self.get_object()
        body = self.validate_body(serializers.CompleteMilestoneSerializer)
        milestones.complete_milestone(request.membership, milestone, **body)
        return self.build_response(milestone)

    @write_operation("deleteMilestone", Permission.MANAGE_BILLING)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        milestones.delete_milestone(request.membership, self.get_object())
        return Response(status=204)


class PlanTemplateViewSet(PortfolioViewSet[PlanTemplate]):
    queryset = PlanTemplate.objects.order_by("name", "id")
    serializer_class = serializers.PlanTemplateSerializer

    @read_operation("listPlanTemplates", Permission.VIEW_BILLING)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @write_operation(
        "createPlanTemplate",
        Permission.MANAGE_BILLING,
        request=serializers.CreatePlanTemplateSerializer,
        responses={201: serializers.PlanTemplateSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.CreatePlanTemplateSerializer)
        return self.build_response(templates.create_template(request.membership, **body), 201)

    @write_operation("deletePlanTemplate", Permission.MANAGE_BILLING)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        templates.delete_template(request.membership, self.get_object())
        return Response(status=204)
