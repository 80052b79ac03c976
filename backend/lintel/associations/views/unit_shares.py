from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.associations.serializers.unit_shares import UpdateUnitSharesSerializer
from lintel.associations.services.unit_shares import update_unit_shares
from lintel.portfolios.operations import PortfolioViewSet, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


class UnitShareViewSet(PortfolioViewSet[Property]):
    queryset = Property.objects.all()

    @write_operation(
        "updateUnitShares",
        Permission.MANAGE_PROPERTIES,
        request=UpdateUnitSharesSerializer,
        responses={204: None},
    )
    @action(["post"], detail=True, url_path="unit-shares")
    def update_shares(self, request: MemberRequest, pk: UUID) -> Response:
        """Sets the area and the ownership share of many units."""
        update_unit_shares(
            request.membership, self.get_object(), **self.validate_body(UpdateUnitSharesSerializer)
        )
        return Response(status=204)
