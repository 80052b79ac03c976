from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from rest_framework import exceptions


class InvalidInputError(exceptions.ValidationError):
    """A 400 response. `field` is the request field at fault, and `message` is shown to the user."""

    def __init__(self, field: str | None, code: str, message: StrOrPromise) -> None:
        self.field = field
        self.code = code
        self.message = str(message)
        super().__init__({field: [self.message]} if field else [self.message], code)


class AccessDeniedError(exceptions.PermissionDenied):
    """A 403 response, identical for a forbidden and a missing record so that ids cannot be probed."""

    default_detail = _("You do not have access to this.")


class ConflictError(exceptions.APIException):
    status_code = 409
    default_code = "conflict"


class RequestTooLargeError(exceptions.APIException):
    status_code = 413
    default_code = "request_too_large"
    default_detail = _("This is too large to send.")


class TooManyRequestsError(exceptions.APIException):
    status_code = 429
    default_code = "throttled"
    default_detail = _("Too many requests. Try again in a minute.")


class ServiceUnavailableError(exceptions.APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = _("The server is busy. Try again in a moment.")
