from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError, connection
from django.http import Http404, HttpRequest, JsonResponse
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework import exceptions

from lintel.core.errors import AccessDeniedError, RequestTooLargeError, ServiceUnavailableError


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, Http404):
            return AccessDeniedError()
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLargeError()
        if isinstance(exc, SuspiciousOperation):
            return exceptions.ParseError()
        if isinstance(exc, OperationalError | InterfaceError):
            # After a PostgreSQL restart every pooled connection is dead; replace them all at once.
            if pool := getattr(connection, "pool", None):
                pool.check()
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)


def build_error_response(error: exceptions.APIException) -> JsonResponse:
    """Build the API's error body for a request that never reaches a view."""
    detail = {"code": error.default_code, "detail": str(error.detail), "attr": None}
    return JsonResponse({"type": "client_error", "errors": [detail]}, status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.ParseError())


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.NotFound())
