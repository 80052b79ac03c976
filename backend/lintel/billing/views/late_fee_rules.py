from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.serializers.schedules import ChangedRentCountSerializer, SetRentLateFeeSerializer
from lintel.billing.services.schedule_changes import set_rent_late_fee
from lintel.portfolios.operations import PortfolioViewSet, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


class PropertyLateFeeViewSet(PortfolioViewSet[Property]):
    queryset = Property.objects.all()

    @write_operation(
        "setRentLateFee",
        Permission.MANAGE_BILLING,
        request=SetRentLateFeeSerializer,
        responses=ChangedRentCountSerializer,
    )
    @action(["post"], detail=True, url_path="rent-late-fee")
    def set_late_fee(self, request: MemberRequest, pk: UUID) -> Response:
        """Replaces the late-fee rule of the property's rents, for periods from `effective_date`."""
        body = self.validate_body(SetRentLateFeeSerializer)
        return Response({"schedule_count": set_rent_late_fee(request.membership, self.get_object(), **body)})
