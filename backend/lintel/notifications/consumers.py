import asyncio
import json
from contextlib import suppress
from enum import IntEnum
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import Error as DatabaseError
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed

from lintel.core.errors import AccessDeniedError
from lintel.core.models import RecordType
from lintel.portfolios.activity import get_group_name
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.permissions import get_active_membership
from lintel.users.authentication import SessionTokenAuthentication
from lintel.users.events import get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Shorter than the 60 s after which common proxies close an idle connection.
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode(IntEnum):
    """4000 plus the HTTP status that the API would return."""

    INVALID_MESSAGE = 4400
    INVALID_TOKEN = 4401
    INVALID_MEMBERSHIP = 4403
    AUTHENTICATION_TIMEOUT = 4408
    DATABASE_UNAVAILABLE = 4503


class CredentialsSerializer(serializers.Serializer[None]):
    token = serializers.CharField(max_length=200)
    membership = serializers.CharField(max_length=200)


@database_sync_to_async
def load_membership(token: str, membership_id: str) -> Membership:
    user, _ = SessionTokenAuthentication().authenticate_credentials(token)
    membership = get_active_membership(user, membership_id)
    # This caches the permitted properties, which the event loop cannot query.
    membership.can_access_property(None)
    return membership


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Tells one member which kinds of record to refetch.

    The client sends its credentials as the first message, which keeps the token out of URLs and logs.
    """

    credentials: dict[str, str] | None = None
    membership: Membership | None = None
    timer: asyncio.Task[None]
    is_closed = False

    async def connect(self) -> None:
        await self.accept()
        self.timer = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.timer.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.credentials:
            return
        try:
            self.credentials = CredentialsSerializer().run_validation(json.loads(text_data or ""))
        except (ValueError, RecursionError, serializers.ValidationError):
            await self.close_socket(CloseCode.INVALID_MESSAGE)
            return
        self.timer.cancel()
        self.timer = asyncio.create_task(self.send_heartbeats())
        await self.check_access()
        if self.membership and self.membership.user_id:
            # The base class leaves `groups` on disconnect.
            self.groups = [
                get_group_name(self.membership.portfolio_id),
                get_user_group_name(self.membership.user_id),
            ]
            for group in self.groups:
                await self.channel_layer.group_add(group, self.channel_name)
            await self.send_event({"type": "ready"})

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close_socket(CloseCode.AUTHENTICATION_TIMEOUT)

    async def send_heartbeats(self) -> None:
        while not self.is_closed:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            # An event that announces a revocation can be lost.
            await self.check_access()
            await self.send_event({"type": "heartbeat"})

    async def forward_change(self, event: dict[str, Any]) -> None:
        if event["record_type"] == RecordType.MEMBER:
            await self.check_access()
        if not self.membership:
            return
        audience = Audience(
            self.membership.portfolio_id,
            event["permission"],
            UUID(event["property_id"]) if event["property_id"] else None,
            [UUID(member_id) for member_id in event["member_ids"]],
        )
        if audience.includes_member(self.membership):
            await self.send_event({"type": "change", "record_type": event["record_type"]})

    async def forward_write_result(self, event: dict[str, Any]) -> None:
        await self.send_event({"type": "write_result", "idempotency_key": event["idempotency_key"]})

    async def handle_access_change(self, event: dict[str, Any]) -> None:
        await self.check_access()

    async def check_access(self) -> None:
        """Reload the membership with its permissions, or close the socket."""
        if not self.credentials:
            return
        try:
            self.membership = await load_membership(self.credentials["token"], self.credentials["membership"])
        except AuthenticationFailed:
            await self.close_socket(CloseCode.INVALID_TOKEN)
        except AccessDeniedError:
            await self.close_socket(CloseCode.INVALID_MEMBERSHIP)
        except DatabaseError:
            await self.close_socket(CloseCode.DATABASE_UNAVAILABLE)

    async def send_event(self, event: dict[str, str]) -> None:
        if not self.is_closed:
            # The client can leave before its disconnect message is read.
            with suppress(OSError):
                await self.send_json(event)

    async def close_socket(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)
