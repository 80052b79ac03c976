from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.invitations import services
from lintel.invitations.models import Invitation
from lintel.invitations.selectors import get_open_invitation, list_uninvited_residents
from lintel.invitations.serializers import (
    InvitationCountSerializer,
    InvitationPreviewSerializer,
    InvitationTokenSerializer,
    InviteResidentsSerializer,
    IssuedInvitationSerializer,
    IssueInvitationSerializer,
)
from lintel.portfolios.grants import require_manageable
from lintel.portfolios.models import Membership
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.portfolios.serializers import MembershipSerializer
from lintel.users.authentication import UserRequest


class MemberInvitationViewSet(PortfolioViewSet[Membership]):
    queryset = Membership.objects.filter_active()

    @write_operation(
        "issueInvitation",
        Permission.MANAGE_MEMBERS,
        secret_fields=["invitation_token", "url"],
        request=IssueInvitationSerializer,
        responses={201: IssuedInvitationSerializer},
    )
    @action(["post"], detail=True, url_path="invitation")
    def issue_invitation(self, request: MemberRequest, pk: UUID) -> Response:
        result = services.issue_invitation(
            request.membership, self.get_object(), **self.validate_body(IssueInvitationSerializer)
        )
        return Response(IssuedInvitationSerializer(result).data, 201)

    @write_operation("revokeInvitation", Permission.MANAGE_MEMBERS, responses={204: None})
    @issue_invitation.mapping.delete
    def revoke_invitation(self, request: MemberRequest, pk: UUID) -> Response:
        member = self.get_object()
        require_manageable(request.membership, member)
        services.revoke_invitation(request.membership, member)
        return Response(status=204)


class BulkInvitationViewSet(PortfolioViewSet[Membership]):
    queryset = Membership.objects.filter_active()

    @write_operation(
        "inviteResidents",
        Permission.MANAGE_MEMBERS,
        request=InviteResidentsSerializer,
        responses={201: InvitationCountSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        """E-mails up to 1,000 present tenants or unit owners who have no login and no open invitation."""
        body = self.validate_body(InviteResidentsSerializer)
        return Response({"member_count": services.invite_residents(request.membership, **body)}, 201)

    @read_operation(
        "countUninvitedResidents",
        Permission.MANAGE_MEMBERS,
        request=InviteResidentsSerializer,
        responses=InvitationCountSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def count_residents(self, request: MemberRequest) -> Response:
        body = self.validate_body(InviteResidentsSerializer)
        return Response({"member_count": len(list_uninvited_residents(request.membership, **body))})


class InvitationViewSet(BaseViewSet[Invitation]):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="previewInvitation",
        request=InvitationTokenSerializer,
        responses=InvitationPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview", authentication_classes=[], permission_classes=[])
    def preview_invitation(self, request: UserRequest) -> Response:
        invitation = get_open_invitation(**self.validate_body(InvitationTokenSerializer))
        return Response(InvitationPreviewSerializer(invitation).data)

    @write_operation("acceptInvitation", request=InvitationTokenSerializer, responses=MembershipSerializer)
    @action(["post"], detail=False, url_path="accept")
    def accept_invitation(self, request: UserRequest) -> Response:
        member = services.accept_invitation(request.user, **self.validate_body(InvitationTokenSerializer))
        return Response(MembershipSerializer(member).data)
