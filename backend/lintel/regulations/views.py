from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.reference_data import NamedCodeSerializer
from lintel.core.search import normalize_text
from lintel.regulations.choices import Jurisdiction


class JurisdictionListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listJurisdictions", responses=NamedCodeSerializer(many=True))
    def get(self, request: Request) -> Response:
        rows = [{"code": code, "name": str(name)} for code, name in Jurisdiction.choices]
        return Response(sorted(rows, key=lambda row: normalize_text(row["name"])))
