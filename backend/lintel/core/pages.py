from collections.abc import Mapping
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from lintel.core.tokens import generate_token


def render_page(
    request: HttpRequest, template_name: str, context: Mapping[str, Any], status: int = 200
) -> HttpResponse:
    """Render a template that extends `core/page.html`. Only tags that carry its `nonce` take effect."""
    nonce = generate_token()
    response = render(request, template_name, {**context, "nonce": nonce}, status=status)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'"
    )
    return response
