from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response

from lintel.core.search import SearchFilter
from lintel.core.views import BaseViewSet
from lintel.portfolios import services
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission, Role
from lintel.portfolios.serializers import (
    AddMemberSerializer,
    CreatedPortfolioSerializer,
    CreatePortfolioSerializer,
    MemberSerializer,
    MembershipSerializer,
)
from lintel.users.authentication import UserRequest

# Each of these jobs involves choosing or adding a tenant, an owner or a vendor.
CONTACT_PERMISSIONS = (
    Permission.MANAGE_MEMBERS,
    Permission.MANAGE_PROPERTIES,
    Permission.MANAGE_BILLING,
    Permission.MANAGE_LEASES,
    Permission.MANAGE_MAINTENANCE,
)


class MembershipViewSet(BaseViewSet[Membership]):
    permission_classes = [IsAuthenticated]
    queryset = Membership.objects.filter_active().select_related("portfolio").order_by("id")
    serializer_class = MembershipSerializer

    @extend_schema(operation_id="listMemberships")
    def list(self, request: UserRequest) -> Response:
        return self.build_page_response(self.get_queryset().filter(user=request.user))


class NewPortfolioViewSet(BaseViewSet[Portfolio]):
    permission_classes = [IsAuthenticated]

    @write_operation(
        "createPortfolio", request=CreatePortfolioSerializer, responses={201: CreatedPortfolioSerializer}
    )
    def create(self, request: UserRequest) -> Response:
        owner = services.create_portfolio(request.user, **self.validate_body(CreatePortfolioSerializer))
        return Response(CreatedPortfolioSerializer(owner).data, 201)


class MemberFilter(filters.FilterSet):
    role = filters.MultipleChoiceFilter(choices=Role.choices, distinct=False)
    search = SearchFilter()


class MemberViewSet(PortfolioViewSet[Membership]):
    queryset = Membership.objects.filter_active().order_by("search_text", "id")
    serializer_class = MemberSerializer
    filterset_class = MemberFilter

    @read_operation("listMembers", *CONTACT_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("getMember", *CONTACT_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "addMember", *CONTACT_PERMISSIONS, request=AddMemberSerializer, responses={201: MemberSerializer}
    )
    def create(self, request: MemberRequest) -> Response:
        member = services.add_member(request.membership, **self.validate_body(AddMemberSerializer))
        return self.build_response(member, 201)
