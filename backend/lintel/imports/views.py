from uuid import UUID

from django.http import HttpResponse
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from lintel.core.after_commit import enqueue_task
from lintel.core.tabular.choices import ImportStatus
from lintel.documents.responses import FILE_RESPONSE, build_file_response
from lintel.imports import services
from lintel.imports.models import UnitImport
from lintel.imports.serializers import UnitFileSerializer, UnitImportPreviewSerializer, UnitImportSerializer
from lintel.imports.tasks import run_unit_import
from lintel.imports.template import TEMPLATE_CONTENT_TYPE, build_template
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class UnitImportViewSet(PortfolioViewSet[UnitImport]):
    queryset = UnitImport.objects.defer("content")
    serializer_class = UnitImportSerializer
    parser_classes = [MultiPartParser]

    @read_operation("getUnitImport", Permission.MANAGE_PROPERTIES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation("downloadUnitTemplate", Permission.MANAGE_PROPERTIES, responses=FILE_RESPONSE)
    @action(["get"], detail=False, url_path="template.xlsx")
    def download_template(self, request: MemberRequest) -> HttpResponse:
        return build_file_response(build_template(), "units.xlsx", TEMPLATE_CONTENT_TYPE)

    @read_operation(
        "previewUnitImport",
        Permission.MANAGE_PROPERTIES,
        request=UnitFileSerializer,
        responses=UnitImportPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_import(self, request: MemberRequest) -> Response:
        preview = services.preview_unit_import(request.membership, **self.validate_body(UnitFileSerializer))
        return Response(UnitImportPreviewSerializer(preview).data)

    @write_operation(
        "createUnitImport",
        Permission.MANAGE_PROPERTIES,
        moves_money=True,
        request=UnitFileSerializer,
        responses={201: UnitImportSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        unit_import = services.create_unit_import(
            request.membership, **self.validate_body(UnitFileSerializer)
        )
        if unit_import.status == ImportStatus.RUNNING:
            enqueue_task(run_unit_import, str(unit_import.id))
        return self.build_response(unit_import, 201)
