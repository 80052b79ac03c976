from typing import TypeVar

from django.db.models import Model
from rest_framework.response import Response

from lintel.portfolios.operations import PortfolioViewSet
from lintel.portfolios.roles import Permission

ModelT = TypeVar("ModelT", bound=Model)

READ_PERMISSIONS = (Permission.VIEW_BILLING, Permission.VIEW_OWN_ACCOUNT)
SEND_PERMISSIONS = (Permission.MANAGE_BILLING, Permission.RECORD_PAYMENTS)


class BillingViewSet(PortfolioViewSet[ModelT]):
    def build_reloaded_response(self, record: ModelT, status: int = 200) -> Response:
        """Respond with `record` as settlement left it, with the queryset's annotations."""
        return self.build_response(self.get_queryset().get(pk=record.pk), status)
