"""Django REST framework and OpenAPI settings."""

import os
from typing import Any

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["lintel.users.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["lintel.portfolios.permissions.HasDeclaredPermission"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["lintel.core.parsers.JsonBodyParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "lintel.core.negotiation.JsonNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["lintel.core.filtering.RequestedFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "lintel.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "lintel.core.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "DATE_INPUT_FORMATS": ["%Y-%m-%d"],
    "NUM_PROXIES": int(os.environ.get("PROXY_COUNT", "0")),
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "lintel.core.exception_handler.ApiExceptionHandler",
    "ENABLE_IN_DEBUG_FOR_UNHANDLED_EXCEPTIONS": True,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lintel API",
    "VERSION": "1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "POSTPROCESSING_HOOKS": [
        "lintel.core.schema.name_enums",
        "lintel.core.schema.require_response_fields",
        "lintel.core.schema.add_upload_limit",
    ],
}
