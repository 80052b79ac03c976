import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
os.environ["IS_API_PROCESS"] = "true"

http_application = get_asgi_application()

# These modules need the app registry that the call above has loaded.
import config.urls  # noqa: E402, F401
from lintel.core.limits import RequestLimitMiddleware  # noqa: E402
from lintel.core.request_logging import RequestLogMiddleware  # noqa: E402
from lintel.notifications.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestLogMiddleware(RequestLimitMiddleware(http_application)),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)

# A finished request is a reference cycle that holds all its rows. Freezing the loaded modules makes a full
# collection cheap, so it can run often, while a higher first threshold saves many collections within a page.
gc.collect()
gc.freeze()
gc.set_threshold(5000, 2, 2)
