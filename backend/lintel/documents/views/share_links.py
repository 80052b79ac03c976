from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from rest_framework.response import Response

from lintel.core.pages import render_page
from lintel.documents.filters import ShareLinkFilter
from lintel.documents.models import ShareLink
from lintel.documents.responses import build_media_response
from lintel.documents.serializers import CreateShareLinkSerializer, ShareLinkSerializer
from lintel.documents.services.files import get_or_render_file
from lintel.documents.services.share_links import create_share_link, find_share_link, revoke_share_link
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

SHARE_PERMISSIONS = (Permission.MANAGE_LEASES, Permission.VIEW_OWN_ACCOUNT)


class ShareLinkViewSet(PortfolioViewSet[ShareLink]):
    queryset = ShareLink.objects.select_related("created_by").order_by("-id")
    serializer_class = ShareLinkSerializer
    filterset_class = ShareLinkFilter

    @read_operation("listShareLinks", *SHARE_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        """Lists the links that have neither expired nor been revoked."""
        links = self.queryset.filter_by_membership(request.membership).filter_live()
        return self.build_page_response(self.filter_queryset(links))

    @write_operation(
        "createShareLink",
        *SHARE_PERMISSIONS,
        secret_fields=["url"],
        request=CreateShareLinkSerializer,
        responses={201: ShareLinkSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        link = create_share_link(request.membership, **self.validate_body(CreateShareLinkSerializer))
        return self.build_response(link, 201)

    @write_operation("revokeShareLink", *SHARE_PERMISSIONS)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        revoke_share_link(request.membership, self.get_object())
        return Response(status=204)


@require_safe
@never_cache
def open_shared_document(request: HttpRequest, token: str) -> HttpResponse:
    link = find_share_link(token)
    if link is None:
        title = _("This link does not work")
        message = _("Check that you opened the whole link, or ask the sender for a new one.")
    elif link.expires_at <= timezone.now():
        title = _("This link has expired")
        message = _("Links to documents work for 7 days. Ask the sender for a new one.")
    elif link.is_withdrawn():
        title = _("This link was turned off")
        message = _("If you still need the document, ask the sender for a new link.")
    else:
        return build_media_response(get_or_render_file(link.document))
    context = {"title": title, "message": message}
    return render_page(request, "documents/link_error.html", context, status=410 if link else 404)
