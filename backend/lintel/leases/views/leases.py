from typing import Any
from uuid import UUID

from django.db.models import F, Q
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.leases.filters import LeaseFilter
from lintel.leases.models import Lease
from lintel.leases.selectors import find_current_rents, list_regulation_warnings
from lintel.leases.serializers.requests import RentTermsSerializer, SaveLeaseSerializer
from lintel.leases.serializers.responses import (
    LeaseDetailSerializer,
    LeaseSerializer,
    RegulationWarningSerializer,
)
from lintel.leases.services.documents import render_agreement
from lintel.leases.services.drafts import create_lease, delete_lease, update_lease
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

READ_PERMISSIONS = (Permission.VIEW_LEASES, Permission.VIEW_OWN_ACCOUNT)
# A list loads only these schedules, since every other lease still has its first rent.
HAS_CHANGED_TERMS = Q(schedule__effective_date__gt=F("schedule__start_date")) | ~Q(schedule__amount=F("rent"))
ROW_COLUMNS = (
    "status",
    "property_id",
    "unit_id",
    "tenant_member_id",
    "schedule_id",
    "start_date",
    "end_date",
    "is_current",
    "is_terminated",
    "alert_threshold_days",
    "currency",
    "rent",
    "frequency",
    "search_text",
)


class BaseLeaseViewSet(PortfolioViewSet[Lease]):
    queryset = (
        Lease.objects.annotate_names()
        .annotate(has_changed_terms=Q(schedule__isnull=False) & HAS_CHANGED_TERMS)
        .order_by("search_text", "id")
    )
    serializer_class = LeaseDetailSerializer


class LeaseViewSet(BaseLeaseViewSet):
    filterset_class = LeaseFilter

    @read_operation("listLeases", *READ_PERMISSIONS, responses=LeaseSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        """Lists leases by tenant name. A unit's leases come latest first, and expiring ones soonest first."""
        leases: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset().only(*ROW_COLUMNS)))
        rents = find_current_rents(lease for lease in leases if lease.has_changed_terms)
        for lease in leases:
            lease.current_rent = rents.get(lease.schedule_id, lease.rent)
        return self.get_paginated_response(LeaseSerializer(leases, many=True).data)

    @read_operation("getLease", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "createLease",
        Permission.MANAGE_LEASES,
        request=SaveLeaseSerializer,
        responses={201: LeaseDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        """Creates a draft, which bills nothing until it is activated."""
        lease = create_lease(request.membership, **self.validate_body(SaveLeaseSerializer))
        return self.build_reloaded_response(lease, 201)

    @write_operation("updateLease", Permission.MANAGE_LEASES, request=SaveLeaseSerializer)
    def update(self, request: MemberRequest, pk: UUID) -> Response:
        """Changes a draft. An optional field that is left out keeps its value."""
        lease = self.get_object()
        update_lease(request.membership, lease, **self.validate_body(SaveLeaseSerializer))
        return self.build_reloaded_response(lease)

    @write_operation("deleteLease", Permission.MANAGE_LEASES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        """Deletes a draft."""
        delete_lease(request.membership, self.get_object())
        return Response(status=204)

    @read_operation("getLeaseAgreement", *READ_PERMISSIONS, responses=PrintableDocumentSerializer)
    @action(["get"], detail=True, url_path="agreement")
    def get_agreement(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(PrintableDocumentSerializer(render_agreement(self.get_object())).data)

    @read_operation(
        "listRegulationWarnings",
        Permission.MANAGE_LEASES,
        Permission.MANAGE_BILLING,
        request=RentTermsSerializer,
        responses=RegulationWarningSerializer(many=True),
        filters=False,
    )
    @action(["post"], detail=False, url_path="regulation-warnings", pagination_class=None)
    def list_warnings(self, request: MemberRequest) -> Response:
        """Compares the terms with the recorded limits of the unit's jurisdiction. It is not legal advice."""
        warnings = list_regulation_warnings(**self.validate_body(RentTermsSerializer))
        return Response(RegulationWarningSerializer(warnings, many=True).data)
