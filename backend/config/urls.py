from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

from lintel.users.views.link_page import show_link_page

api_patterns = [
    path("api/v1/", include(f"{app}.urls")) for app in settings.LINTEL_APPS if find_spec(f"{app}.urls")
]
urlpatterns = [*api_patterns, path("open/<slug:action>", show_link_page)]

handler400 = "lintel.core.exception_handler.handle_bad_request"
handler404 = "lintel.core.exception_handler.handle_unknown_path"
