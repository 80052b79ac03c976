from uuid import UUID

from django.db.models import F, Value
from django.db.models.functions import Coalesce
from django.http import HttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.documents.filters import DocumentFilter
from lintel.documents.models import PDF_CONTENT_TYPE, Document
from lintel.documents.responses import FILE_RESPONSE, build_media_response
from lintel.documents.serializers import (
    CreateDocumentSerializer,
    DocumentDetailSerializer,
    DocumentFieldsSerializer,
    DocumentRowSerializer,
)
from lintel.documents.services.documents import create_document, delete_document, update_document
from lintel.documents.services.files import get_or_render_file
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class DocumentViewSet(PortfolioViewSet[Document]):
    queryset = (
        Document.objects.annotate(
            property_name=F("property__name"),
            unit_label=F("unit__label"),
            content_type=Coalesce("media__content_type", Value(PDF_CONTENT_TYPE)),
        )
        .defer("html", "search_text")
        .order_by("-created_at", "-id")
    )
    serializer_class = DocumentDetailSerializer
    filterset_class = DocumentFilter

    @read_operation("listDocuments", ANY_MEMBER, responses=DocumentRowSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        """Lists documents, newest first. `search` matches the title, tags, property, unit and payer."""
        rows = self.filter_queryset(self.get_queryset()).values(*DocumentRowSerializer().fields)
        return self.build_page_response(rows, DocumentRowSerializer)

    @read_operation("getDocument", ANY_MEMBER)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation("downloadDocument", ANY_MEMBER, responses=FILE_RESPONSE)
    @action(["get"], detail=True, url_path="file")
    def download_file(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        return build_media_response(get_or_render_file(self.get_object()))

    @write_operation(
        "createDocument",
        Permission.MANAGE_LEASES,
        request=CreateDocumentSerializer,
        responses={201: DocumentDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        document = create_document(request.membership, **self.validate_body(CreateDocumentSerializer))
        return self.build_reloaded_response(document, 201)

    @write_operation("updateDocument", Permission.MANAGE_LEASES, request=DocumentFieldsSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        update_document(request.membership, self.get_object(), **self.validate_body(DocumentFieldsSerializer))
        return self.build_response(self.get_object())

    @write_operation("deleteDocument", Permission.MANAGE_LEASES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        """Deletes an uploaded document, with its file and links."""
        delete_document(request.membership, self.get_object())
        return Response(status=204)
