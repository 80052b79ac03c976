from django.http import HttpRequest, HttpResponseBase
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.pages import render_page
from lintel.core.streaming import build_download_response
from lintel.exports.archive import build_safe_name, generate_archive
from lintel.exports.services import ExportLink, create_export_link, find_link_owner
from lintel.portfolios.operations import write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class ExportLinkSerializer(serializers.Serializer[ExportLink]):
    url = serializers.CharField(allow_null=True, help_text="Null when the response is a replay.")
    expires_at = serializers.DateTimeField()


class ExportLinkView(APIView):
    @write_operation(
        "createExportLink",
        Permission.MANAGE_PORTFOLIO,
        secret_fields=["url"],
        responses={201: ExportLinkSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        """Gives an owner a short-lived link to a ZIP archive of the portfolio's records and files."""
        return Response(ExportLinkSerializer(create_export_link(request.membership, request.auth)).data, 201)


@require_GET
@never_cache
def download_archive(request: HttpRequest, token: str) -> HttpResponseBase:
    owner = find_link_owner(token)
    if owner is None:
        context = {
            "title": _("This link has expired"),
            "message": _("Export the portfolio again in the app to get a new link."),
        }
        return render_page(request, "documents/link_error.html", context, status=410)
    portfolio = owner.portfolio
    file_name = f"{build_safe_name(portfolio.name)} {portfolio.get_today()}.zip"
    with translation.override(owner.get_language()):
        return build_download_response(generate_archive(portfolio), file_name, "application/zip")
