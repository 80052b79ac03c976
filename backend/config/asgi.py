import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
os.environ["IS_API_PROCESS"] = "true"

# At the default threshold of 700, the rows of one page or export batch trigger many collections.
gc.set_threshold(20_000)

http_application = get_asgi_application()

# These modules need the app registry that the call above has loaded.
from lintel.core.limits import RequestLimitMiddleware  # noqa: E402
from lintel.core.request_logging import RequestLogMiddleware  # noqa: E402
from lintel.notifications.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestLogMiddleware(RequestLimitMiddleware(http_application)),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
