"""The web page behind an e-mailed link. It hands the code in the URL's fragment to the app."""

from django.http import Http404, HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_safe
from django_stubs_ext import StrOrPromise

from lintel.core.pages import render_page
from lintel.users.link_codes import CODE_PATTERN, LinkAction

PAGE_TEXTS: dict[str, tuple[StrOrPromise, StrOrPromise]] = {
    LinkAction.JOIN: (
        _("Accept the invitation"),
        _("Or sign in to the app, choose “Join with a code” and enter this code:"),
    ),
    LinkAction.RESET_PASSWORD: (
        _("Choose a new password"),
        _("Or choose “Forgot password?” in the app and enter this code:"),
    ),
    LinkAction.VERIFY_EMAIL: (
        _("Confirm your e-mail"),
        _("Or choose “E-mail” in the app's settings and enter this code:"),
    ),
}


@require_safe
def show_link_page(request: HttpRequest, action: str) -> HttpResponse:
    if action not in PAGE_TEXTS:
        raise Http404
    title, instructions = PAGE_TEXTS[action]
    context = {
        "action": action,
        "title": title,
        "instructions": instructions,
        "code_pattern": CODE_PATTERN.pattern,
    }
    return render_page(request, "users/link_page.html", context)
