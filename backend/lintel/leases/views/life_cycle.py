from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.core.errors import AccessDeniedError
from lintel.leases.selectors import calculate_last_rent
from lintel.leases.serializers.requests import (
    ActivateLeaseSerializer,
    ChangeRentSerializer,
    EndLeaseSerializer,
    RenewLeaseSerializer,
    SettleDepositSerializer,
)
from lintel.leases.serializers.responses import (
    ActivationPreviewSerializer,
    DepositSettlementSerializer,
    LastRentSerializer,
)
from lintel.leases.services.activation import activate_lease, preview_activation
from lintel.leases.services.changes import cancel_lease, change_rent, end_lease, renew_lease
from lintel.leases.services.settlement import SettlementRequest, preview_settlement, settle_deposit
from lintel.leases.views.leases import BaseLeaseViewSet
from lintel.portfolios.operations import read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class LeaseLifeCycleViewSet(BaseLeaseViewSet):
    @write_operation("activateLease", Permission.MANAGE_LEASES, request=ActivateLeaseSerializer)
    @action(["post"], detail=True, url_path="activate")
    def activate_lease(self, request: MemberRequest, pk: UUID) -> Response:
        lease = self.get_object()
        activate_lease(request.membership, lease, **self.validate_body(ActivateLeaseSerializer))
        return self.build_reloaded_response(lease)

    @read_operation(
        "previewLeaseActivation",
        Permission.MANAGE_LEASES,
        request=ActivateLeaseSerializer,
        responses=ActivationPreviewSerializer,
    )
    @action(["post"], detail=True, url_path="activate/preview")
    def preview_activation(self, request: MemberRequest, pk: UUID) -> Response:
        lease = self.get_object()
        preview = preview_activation(request.membership, lease, **self.validate_body(ActivateLeaseSerializer))
        return Response(ActivationPreviewSerializer(preview).data)

    @write_operation("changeRent", Permission.MANAGE_LEASES, request=ChangeRentSerializer)
    @action(["post"], detail=True, url_path="rent")
    def change_rent(self, request: MemberRequest, pk: UUID) -> Response:
        """Changes the rent of the periods that start on or after `effective_date`."""
        lease = self.get_object()
        change_rent(request.membership, lease, **self.validate_body(ChangeRentSerializer))
        return self.build_reloaded_response(lease)

    @write_operation("renewLease", Permission.MANAGE_LEASES, request=RenewLeaseSerializer)
    @action(["post"], detail=True, url_path="renew")
    def renew_lease(self, request: MemberRequest, pk: UUID) -> Response:
        lease = self.get_object()
        renew_lease(request.membership, lease, **self.validate_body(RenewLeaseSerializer))
        return self.build_reloaded_response(lease)

    @write_operation("endLease", Permission.MANAGE_LEASES, request=EndLeaseSerializer)
    @action(["post"], detail=True, url_path="end")
    def end_lease(self, request: MemberRequest, pk: UUID) -> Response:
        lease = self.get_object()
        end_lease(request.membership, lease, **self.validate_body(EndLeaseSerializer))
        return self.build_reloaded_response(lease)

    @read_operation(
        "previewLeaseEnd", Permission.MANAGE_LEASES, request=EndLeaseSerializer, responses=LastRentSerializer
    )
    @action(["post"], detail=True, url_path="end/preview")
    def preview_end(self, request: MemberRequest, pk: UUID) -> Response:
        last_rent = calculate_last_rent(self.get_object(), **self.validate_body(EndLeaseSerializer))
        return Response(LastRentSerializer(last_rent).data)

    @write_operation("cancelLease", Permission.MANAGE_LEASES)
    @action(["post"], detail=True, url_path="cancel")
    def cancel_lease(self, request: MemberRequest, pk: UUID) -> Response:
        """Ends a lease that has not started."""
        lease = self.get_object()
        cancel_lease(request.membership, lease)
        return self.build_reloaded_response(lease)

    @write_operation(
        "settleDeposit", Permission.MANAGE_LEASES, moves_money=True, request=SettleDepositSerializer
    )
    @action(["post"], detail=True, url_path="settlement")
    def settle_deposit(self, request: MemberRequest, pk: UUID) -> Response:
        """Settles the deposit of an ended or expired lease. It also needs `manage_billing`."""
        lease = self.get_object()
        settle_deposit(request.membership, lease, self._parse_settlement_request())
        return self.build_reloaded_response(lease)

    @read_operation(
        "previewDepositSettlement",
        Permission.MANAGE_LEASES,
        request=SettleDepositSerializer,
        responses=DepositSettlementSerializer,
    )
    @action(["post"], detail=True, url_path="settlement/preview")
    def preview_settlement(self, request: MemberRequest, pk: UUID) -> Response:
        settlement = preview_settlement(
            request.membership, self.get_object(), self._parse_settlement_request()
        )
        return Response(DepositSettlementSerializer(settlement).data)

    def _parse_settlement_request(self) -> SettlementRequest:
        if not self.request.membership.has_permission(Permission.MANAGE_BILLING):
            raise AccessDeniedError
        return SettlementRequest(**self.validate_body(SettleDepositSerializer))
