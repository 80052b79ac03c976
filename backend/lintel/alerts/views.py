from django_filters import rest_framework as filters
from rest_framework.response import Response

from lintel.alerts.models import Alert, AlertType
from lintel.alerts.serializers import AlertSerializer
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation
from lintel.portfolios.permissions import MemberRequest


class AlertFilter(filters.FilterSet):
    type = filters.ChoiceFilter(choices=AlertType.choices)
    resolved = filters.BooleanFilter("resolved_at", "isnull", exclude=True)


class AlertViewSet(PortfolioViewSet[Alert]):
    queryset = Alert.objects.order_by("severity_rank", "id")
    serializer_class = AlertSerializer
    filterset_class = AlertFilter

    @read_operation("listAlerts", ANY_MEMBER)
    def list(self, request: MemberRequest) -> Response:
        """Lists open alerts unless `resolved` is given, most severe first."""
        alerts = self.filter_queryset(self.get_queryset())
        if "resolved" not in request.query_params:
            alerts = alerts.filter(resolved_at=None)
        return self.build_page_response(alerts)
