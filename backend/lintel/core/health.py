from functools import cache

import redis
from django.conf import settings
from django.db import connection
from django.db.migrations.loader import MigrationLoader
from django.db.migrations.recorder import MigrationRecorder
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.after_commit import PUBLISH_TIMEOUT_SECONDS
from lintel.core.errors import ServiceUnavailableError
from lintel.core.schema import ErrorResponseSerializer


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="getHealth", responses=inline_serializer("Health", {"status": serializers.CharField()})
    )
    def get(self, request: Request) -> Response:
        return Response({"status": "ok"})


class ReadinessView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="getReadiness",
        responses={
            200: inline_serializer("Readiness", {"status": serializers.CharField()}),
            503: ErrorResponseSerializer,
        },
    )
    def get(self, request: Request) -> Response:
        """Requires a migrated database. The status is `degraded` without Redis, since requests still work."""
        if not list_required_migrations() <= MigrationRecorder(connection).applied_migrations().keys():
            raise ServiceUnavailableError("The database has unapplied migrations.", "migrations_pending")
        return Response({"status": "ok" if is_redis_reachable() else "degraded"})


@cache
def list_required_migrations() -> frozenset[tuple[str, str]]:
    return frozenset(MigrationLoader(None).graph.leaf_nodes())


def is_redis_reachable() -> bool:
    timeouts = {"socket_timeout": PUBLISH_TIMEOUT_SECONDS, "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS}
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **timeouts) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
