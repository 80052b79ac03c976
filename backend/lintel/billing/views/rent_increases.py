from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.models import ChargeSchedule
from lintel.billing.serializers.rent_increases import (
    IncreasedRentsSerializer,
    IncreaseRentsSerializer,
    PreviewRentIncreasesSerializer,
    RentIncreasePreviewSerializer,
)
from lintel.billing.services.rent_increases import increase_rents, preview_rent_increases
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class RentIncreaseViewSet(PortfolioViewSet[ChargeSchedule]):
    queryset = ChargeSchedule.objects.all()

    @write_operation(
        "increaseRents",
        Permission.MANAGE_BILLING,
        request=IncreaseRentsSerializer,
        responses={201: IncreasedRentsSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        """Raises those of `schedules` that are rents, started before `effective_date` and still run on it."""
        schedules = increase_rents(request.membership, **self.validate_body(IncreaseRentsSerializer))
        return Response({"ids": [schedule.id for schedule in schedules]}, 201)

    @read_operation(
        "previewRentIncreases",
        Permission.MANAGE_BILLING,
        request=PreviewRentIncreasesSerializer,
        responses=RentIncreasePreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_increases(self, request: MemberRequest) -> Response:
        """Lists the rents of `property` that can be raised, with their new amounts."""
        increases = preview_rent_increases(**self.validate_body(PreviewRentIncreasesSerializer))
        return Response(RentIncreasePreviewSerializer({"increases": increases}).data)
