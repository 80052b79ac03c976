from collections.abc import Callable
from uuid import UUID

from django.db.models import F
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.core.views import SerializerClass
from lintel.maintenance.filters import WorkOrderFilter
from lintel.maintenance.models import Quote, WorkOrder
from lintel.maintenance.selectors import count_active_work_orders, list_work_orders
from lintel.maintenance.serializers import requests
from lintel.maintenance.serializers.responses import (
    WorkOrderCountsSerializer,
    WorkOrderDetailSerializer,
    WorkOrderSerializer,
)
from lintel.maintenance.services import comments, vendors, work_orders
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

MANAGE = Permission.MANAGE_MAINTENANCE
APPROVE = Permission.APPROVE_QUOTES
REQUEST = Permission.REQUEST_MAINTENANCE
PERFORM = Permission.PERFORM_JOBS
READ_PERMISSIONS = (Permission.VIEW_MAINTENANCE, REQUEST, PERFORM)

DETAIL_COLUMNS = ("description", "access_notes", "photo_ids", "completion_photo_ids", "vendor_ids")
DETAILED_ORDERS = (
    WorkOrder.objects.annotate_names()
    .select_related("property")
    .annotate(
        resident_name=F("resident_member__display_name"),
        resident_phone=F("resident_member__phone"),
        vendor_phone=F("vendor_member__phone"),
    )
)


class WorkOrderViewSet(PortfolioViewSet[WorkOrder]):
    queryset = DETAILED_ORDERS
    serializer_class = WorkOrderDetailSerializer
    filterset_class = WorkOrderFilter

    def run_action(
        self, service: Callable[..., object], body_class: SerializerClass | None = None
    ) -> Response:
        """Call `service` on the order in the path, and respond with the changed order."""
        order = self.get_object()
        service(self.request.membership, order.id, **(self.validate_body(body_class) if body_class else {}))
        return self.build_response(DETAILED_ORDERS.get(id=order.id))

    @read_operation("listWorkOrders", *READ_PERMISSIONS, responses=WorkOrderSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        orders = list_work_orders(request.membership).defer("search_text", *DETAIL_COLUMNS)
        return self.build_page_response(self.filter_queryset(orders), WorkOrderSerializer)

    @read_operation(
        "countWorkOrders",
        *READ_PERMISSIONS,
        parameters=[requests.WorkOrderScopeSerializer],
        responses=WorkOrderCountsSerializer,
    )
    @action(["get"], detail=False, url_path="counts")
    def count_work_orders(self, request: MemberRequest) -> Response:
        scope = self.validate_query(requests.WorkOrderScopeSerializer)
        orders = WorkOrder.objects.filter_by_membership(request.membership).filter(**scope)
        return Response(count_active_work_orders(orders))

    @read_operation("getWorkOrder", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "submitWorkOrder",
        MANAGE,
        REQUEST,
        request=requests.SubmitWorkOrderSerializer,
        responses={201: WorkOrderDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        fields = self.validate_body(requests.SubmitWorkOrderSerializer)
        order = work_orders.submit_work_order(request.membership, **fields)
        return self.build_response(DETAILED_ORDERS.get(id=order.id), 201)

    @write_operation("changeWorkOrderSla", MANAGE, request=requests.ChangeSlaSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        """A new urgency without `sla_hours` takes that urgency's default SLA."""
        return self.run_action(work_orders.change_sla, requests.ChangeSlaSerializer)

    @write_operation("requestQuotes", MANAGE, request=requests.RequestQuotesSerializer)
    @action(["post"], detail=True, url_path="quote-requests")
    def request_quotes(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(vendors.request_quotes, requests.RequestQuotesSerializer)

    @write_operation("submitQuote", MANAGE, PERFORM, request=requests.SubmitQuoteSerializer)
    @action(["post"], detail=True, url_path="quotes")
    def submit_quote(self, request: MemberRequest, pk: UUID) -> Response:
        """Enters the vendor's quote, or revises it."""
        return self.run_action(vendors.submit_quote, requests.SubmitQuoteSerializer)

    @write_operation("assignVendor", MANAGE, request=requests.AssignVendorSerializer)
    @action(["post"], detail=True, url_path="assign")
    def assign_vendor(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(vendors.assign_vendor, requests.AssignVendorSerializer)

    @write_operation(
        "unassignVendor", MANAGE, PERFORM, request=requests.WorkOrderReasonSerializer, responses={204: None}
    )
    @action(["post"], detail=True, url_path="unassign")
    def unassign_vendor(self, request: MemberRequest, pk: UUID) -> Response:
        """Returns no order, because a vendor who hands a job back can no longer see it."""
        order = self.get_object()
        fields = self.validate_body(requests.WorkOrderReasonSerializer)
        vendors.unassign_vendor(request.membership, order.id, **fields)
        return Response(status=204)

    @write_operation("startWork", MANAGE, PERFORM)
    @action(["post"], detail=True, url_path="start")
    def start_work(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(work_orders.start_work)

    @write_operation("completeWork", MANAGE, PERFORM, request=requests.CompleteWorkSerializer)
    @action(["post"], detail=True, url_path="complete")
    def complete_work(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(work_orders.complete_work, requests.CompleteWorkSerializer)

    @write_operation("closeWorkOrder", MANAGE, moves_money=True, request=requests.CloseWorkOrderSerializer)
    @action(["post"], detail=True, url_path="close")
    def close_work_order(self, request: MemberRequest, pk: UUID) -> Response:
        """Records the final cost and posts it to the ledger."""
        return self.run_action(work_orders.close_work_order, requests.CloseWorkOrderSerializer)

    @write_operation("rejectWorkOrder", MANAGE, request=requests.WorkOrderReasonSerializer)
    @action(["post"], detail=True, url_path="reject")
    def reject_work_order(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(work_orders.reject_work_order, requests.WorkOrderReasonSerializer)

    @write_operation("cancelWorkOrder", REQUEST, request=requests.WorkOrderReasonSerializer)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_work_order(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(work_orders.cancel_work_order, requests.WorkOrderReasonSerializer)

    @write_operation("reopenWorkOrder", MANAGE, REQUEST, request=requests.WorkOrderReasonSerializer)
    @action(["post"], detail=True, url_path="reopen")
    def reopen_work_order(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(work_orders.reopen_work_order, requests.WorkOrderReasonSerializer)

    @write_operation(
        "addWorkOrderComment", MANAGE, APPROVE, REQUEST, PERFORM, request=requests.WorkOrderCommentSerializer
    )
    @action(["post"], detail=True, url_path="comments")
    def add_comment(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(comments.add_comment, requests.WorkOrderCommentSerializer)


class QuoteViewSet(PortfolioViewSet[Quote]):
    queryset = Quote.objects.all()
    serializer_class: SerializerClass = WorkOrderDetailSerializer

    def run_action(self, service: Callable[..., None], body_class: SerializerClass) -> Response:
        """Call `service` on the quote in the path, and respond with its order."""
        quote = self.get_object()
        service(self.request.membership, quote, **self.validate_body(body_class))
        return Response(self.get_serializer(DETAILED_ORDERS.get(id=quote.work_order_id)).data)

    @write_operation("approveQuote", APPROVE, request=requests.ApproveQuoteSerializer)
    @action(["post"], detail=True, url_path="approve")
    def approve_quote(self, request: MemberRequest, pk: UUID) -> Response:
        """Assigns the order to the quote's vendor and declines the other quotes."""
        return self.run_action(vendors.approve_quote, requests.ApproveQuoteSerializer)

    @write_operation("declineQuote", APPROVE, PERFORM, request=requests.DeclineQuoteSerializer)
    @action(["post"], detail=True, url_path="decline")
    def decline_quote(self, request: MemberRequest, pk: UUID) -> Response:
        return self.run_action(vendors.decline_quote, requests.DeclineQuoteSerializer)
