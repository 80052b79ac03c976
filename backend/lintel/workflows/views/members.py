from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.core.search import SearchFilter
from lintel.portfolios.models import Membership
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import CONTACT_PERMISSIONS, Permission, Role
from lintel.portfolios.serializers import MemberSerializer
from lintel.workflows.selectors.members import annotate_member_rows
from lintel.workflows.serializers.members import (
    AddMemberSerializer,
    MemberDetailSerializer,
    MemberRowSerializer,
    UpdateMemberSerializer,
)
from lintel.workflows.services import members as services


class MemberFilter(filters.FilterSet):
    role = filters.MultipleChoiceFilter(choices=Role.choices, distinct=False)
    search = SearchFilter()


class MemberViewSet(PortfolioViewSet[Membership]):
    queryset = Membership.objects.filter_active().order_by("search_text", "id")
    serializer_class = MemberDetailSerializer
    filterset_class = MemberFilter

    def get_queryset(self) -> QuerySet[Membership]:
        members = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return members
        return annotate_member_rows(members, self.request.membership)

    @read_operation("listMembers", *CONTACT_PERMISSIONS, responses=MemberRowSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=MemberRowSerializer)

    @read_operation("getMember", *CONTACT_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "addMember", *CONTACT_PERMISSIONS, request=AddMemberSerializer, responses={201: MemberSerializer}
    )
    def create(self, request: MemberRequest) -> Response:
        member = services.create_member(request.membership, **self.validate_body(AddMemberSerializer))
        return Response(MemberSerializer(member).data, 201)

    @write_operation("updateMember", Permission.MANAGE_MEMBERS, request=UpdateMemberSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        services.edit_member(
            request.membership, self.get_object(), **self.validate_body(UpdateMemberSerializer)
        )
        return self.build_response(self.get_object())

    @write_operation("removeMember", Permission.MANAGE_MEMBERS)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        """Ends the member's access at once. One who still holds a unit stays listed, without a login."""
        services.remove_member(request.membership, self.get_object())
        return Response(status=204)

    @write_operation("transferOwnership", Permission.MANAGE_PORTFOLIO, responses={204: None})
    @action(["post"], detail=True, url_path="ownership")
    def transfer_ownership(self, request: MemberRequest, pk: UUID) -> Response:
        """Makes the member an owner, and the caller a manager."""
        services.transfer_ownership(request.membership, self.get_object())
        return Response(status=204)
