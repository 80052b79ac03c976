from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from lintel.notifications.consumers import EventConsumer

# The stubs of `path` accept only HTTP views.
event_consumer: Any = EventConsumer.as_asgi()
websocket_denier: Any = WebsocketDenier.as_asgi()

websocket_urlpatterns: list[Any] = [path("api/v1/events", event_consumer), re_path("", websocket_denier)]
