from uuid import UUID

from django.http import HttpResponse
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from lintel.documents.models import Media
from lintel.documents.responses import FILE_RESPONSE, build_media_response
from lintel.documents.serializers import MediaSerializer, UploadMediaSerializer
from lintel.documents.services.media import upload_media
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest


class MediaViewSet(PortfolioViewSet[Media]):
    queryset = Media.objects.all()
    serializer_class = MediaSerializer
    parser_classes = [MultiPartParser]

    @write_operation(
        "uploadMedia", ANY_MEMBER, request=UploadMediaSerializer, responses={201: MediaSerializer}
    )
    def create(self, request: MemberRequest) -> Response:
        file = self.validate_body(UploadMediaSerializer)["file"]
        return self.build_response(upload_media(request.membership, file.read(), file.name), 201)

    @read_operation("downloadMedia", ANY_MEMBER, responses=FILE_RESPONSE)
    def retrieve(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        return build_media_response(self.get_object())
