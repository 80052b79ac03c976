from typing import Any
from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.associations.filters import CostShareFilter, PropertyRecordFilter
from lintel.associations.models import CostAllocation, CostShare
from lintel.associations.serializers import cost_allocations as serializers
from lintel.associations.services.cost_allocations import allocate_cost, cancel_allocation, split_cost
from lintel.billing.serializers.common import BillingReasonSerializer
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

SHARE_COLUMNS = (
    "allocation_id",
    "currency",
    "weight",
    "previous_reading",
    "current_reading",
    "metered_amount",
    "shared_amount",
    "unit_id",
    "invoice_id",
)


class CostAllocationViewSet(PortfolioViewSet[CostAllocation]):
    queryset = CostAllocation.objects.select_related("property").order_by("-due_date", "-id")
    serializer_class = serializers.CostAllocationDetailSerializer
    filterset_class = PropertyRecordFilter

    def build_response(self, record: Any, status: int = 200) -> Response:
        shares = record.shares.annotate_row_values().only(*SHARE_COLUMNS).order_by("unit__sort_text")
        record.share_list = shares
        record.paid_amount = sum(share.paid_amount or 0 for share in shares)
        record.outstanding_amount = sum(share.outstanding_amount or 0 for share in shares)
        return super().build_response(record, status)

    @read_operation(
        "listCostAllocations",
        Permission.VIEW_BILLING,
        responses=serializers.CostAllocationSerializer(many=True),
    )
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=serializers.CostAllocationSerializer)

    @read_operation("getCostAllocation", Permission.VIEW_BILLING)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation(
        "previewCostAllocation",
        Permission.MANAGE_BILLING,
        request=serializers.PreviewCostAllocationSerializer,
        responses=serializers.CostAllocationPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_allocation(self, request: MemberRequest) -> Response:
        """Shows each unit's part without saving anything."""
        allocation, shares = split_cost(**self.validate_body(serializers.PreviewCostAllocationSerializer))
        preview = {"method": allocation.method, "shares": shares}
        return Response(serializers.CostAllocationPreviewSerializer(preview).data)

    @write_operation(
        "createCostAllocation",
        Permission.MANAGE_BILLING,
        request=serializers.CreateCostAllocationSerializer,
        responses={201: serializers.CostAllocationDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.CreateCostAllocationSerializer)
        return self.build_response(allocate_cost(request.membership, **body), 201)

    @write_operation("cancelCostAllocation", Permission.MANAGE_BILLING, request=BillingReasonSerializer)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_allocation(self, request: MemberRequest, pk: UUID) -> Response:
        allocation = self.get_object()
        cancel_allocation(request.membership, allocation, **self.validate_body(BillingReasonSerializer))
        return self.build_response(allocation)


class CostShareViewSet(PortfolioViewSet[CostShare]):
    queryset = CostShare.objects.annotate_row_values().select_related("allocation__property").order_by("-id")
    serializer_class = serializers.CostShareDetailSerializer
    filterset_class = CostShareFilter

    @read_operation("listCostShares", *READ_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        """Lists the figures behind each invoice of a cost allocation."""
        return self.build_page_response()
