"""The types of ASGI middleware."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
# Each framework declares its own types for the scope and the messages.
Application = Callable[[Any, Any, Any], Awaitable[None]]
