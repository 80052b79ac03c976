"""The base view and the decorators with which every portfolio endpoint is declared."""

from collections.abc import Callable, Collection
from functools import wraps
from typing import Any, Final, Literal, TypeVar, cast

from django.db.models import Model, QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.portfolios.idempotency import HEADER_NAME, run_write_once
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission

ModelT = TypeVar("ModelT", bound=Model)
HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])

# Opens an operation to every member. The row filter alone then decides what they reach.
ANY_MEMBER: Final = "any_member"
AcceptedPermission = Permission | Literal["any_member"]


def read_operation(
    operation_id: str, *permissions: AcceptedPermission, **schema: Any
) -> Callable[[HandlerT], HandlerT]:
    """Declare an operation that changes nothing, for members with any one of `permissions`.

    `schema` holds further arguments for drf-spectacular's `extend_schema`. Write this decorator above
    `@action`, which would otherwise discard them.
    """

    def decorate_handler(handler: HandlerT) -> HandlerT:
        vars(handler).update(accepted_permissions=permissions, allows_any_member=ANY_MEMBER in permissions)
        return extend_schema(operation_id=operation_id, **schema)(handler)

    return decorate_handler


def write_operation(
    operation_id: str,
    *permissions: AcceptedPermission,
    moves_money: bool = False,
    secret_fields: Collection[str] = (),
    **schema: Any,
) -> Callable[[HandlerT], HandlerT]:
    """Declare an atomic, idempotent write, for members with any one of `permissions`.

    `moves_money` makes the idempotency key required and permanent.
    `secret_fields` are response fields that a replay returns as null.
    """
    key_parameter = OpenApiParameter(HEADER_NAME, OpenApiTypes.UUID, "header", required=moves_money)
    schema = {"request": None, **schema, "parameters": [key_parameter]}

    def decorate_handler(handler: HandlerT) -> HandlerT:
        @wraps(handler)
        def handle_write(view: Any, request: MemberRequest, **kwargs: Any) -> Response:
            return run_write_once(
                request,
                lambda: handler(view, request, **kwargs),
                moves_money=moves_money,
                secret_fields=secret_fields,
            )

        return read_operation(operation_id, *permissions, **schema)(cast(HandlerT, handle_write))

    return decorate_handler


class PortfolioViewSet(BaseViewSet[ModelT]):
    """Limits `queryset`, and so every list and detail, to the rows that the active membership may read."""

    request: MemberRequest

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset = cast(PortfolioQuerySet[ModelT], super().get_queryset())
        if getattr(self, "swagger_fake_view", False):
            return queryset
        return queryset.filter_by_membership(self.request.membership)
