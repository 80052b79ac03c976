"""These tests use the real Redis channel layer, and real commits so that events are published."""

import asyncio
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from django.utils import timezone
from rest_framework.test import APIClient

from lintel.billing.tests.factories import create_payment
from lintel.notifications import consumers
from lintel.notifications.routing import websocket_urlpatterns
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory, create_limited_member
from lintel.users.sessions import create_session

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 8
PAYMENT_EVENT = {"type": "change", "record_type": "payment"}


async def call_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def receive_close_code(socket):
    while (message := await socket.receive_output(TIMEOUT_SECONDS))["type"] != "websocket.close":
        pass
    return message["code"]


async def receive_events(socket):
    """Wait for one event, and return it with those that follow at once."""
    events = [await socket.receive_json_from(TIMEOUT_SECONDS)]
    while not await socket.receive_nothing(0.3):
        events.append(await socket.receive_json_from())
    return events


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), "/api/v1/events")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().flush()


@pytest.fixture
def subscribe_member(open_socket):
    async def authenticate_socket(member, token=None):
        socket = await open_socket()
        token = token or await call_sync(create_session, member.user)
        await socket.send_json_to({"token": token, "membership": str(member.id)})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    return authenticate_socket


@pytest.fixture
def tenant(portfolio):
    return MembershipFactory(portfolio=portfolio)


@pytest.fixture
def unit(tenant):
    return UnitFactory(property__portfolio=tenant.portfolio, tenant_member=tenant)


async def test_tenant_receives_change_on_own_unit(subscribe_member, tenant, unit):
    socket = await subscribe_member(tenant)

    await call_sync(create_payment, unit)

    assert PAYMENT_EVENT in await receive_events(socket)


async def test_tenant_receives_nothing_about_another_unit(subscribe_member, owner, tenant, unit):
    other_tenant = await call_sync(MembershipFactory, portfolio=tenant.portfolio)
    other_unit = await call_sync(UnitFactory, property=unit.property, tenant_member=other_tenant)
    tenant_socket, owner_socket = await subscribe_member(tenant), await subscribe_member(owner)

    await call_sync(create_payment, other_unit)

    assert PAYMENT_EVENT in await receive_events(owner_socket)
    assert await tenant_socket.receive_nothing()


@pytest.mark.parametrize(
    "create_member",
    [
        lambda portfolio: create_limited_member(PropertyFactory(portfolio=portfolio)),
        lambda portfolio: MembershipFactory(portfolio=portfolio, role="vendor"),
        lambda portfolio: MembershipFactory(role="owner"),
    ],
    ids=["staff_of_another_property", "vendor", "owner_of_another_portfolio"],
)
async def test_member_outside_audience_receives_nothing(subscribe_member, owner, unit, create_member):
    member_socket = await subscribe_member(await call_sync(create_member, owner.portfolio))
    owner_socket = await subscribe_member(owner)

    await call_sync(create_payment, unit)

    assert PAYMENT_EVENT in await receive_events(owner_socket)
    assert await member_socket.receive_nothing()


async def test_write_result_reaches_only_its_author(subscribe_member, owner, owner_client):
    manager = await call_sync(MembershipFactory, portfolio=owner.portfolio, role="manager")
    owner_socket, manager_socket = await subscribe_member(owner), await subscribe_member(manager)
    key = str(uuid4())

    body = {"name": "Mill Court", "kind": "residential"}
    await call_sync(owner_client.post, "/properties", body, HTTP_IDEMPOTENCY_KEY=key)

    expected_event = {"type": "write_result", "idempotency_key": key}
    assert expected_event in await receive_events(owner_socket)
    assert expected_event not in await receive_events(manager_socket)


async def test_socket_survives_idling(subscribe_member, owner, unit):
    socket = await subscribe_member(owner)

    # Longer than the Redis client's 5 s socket timeout.
    await asyncio.sleep(6.5)
    await call_sync(create_payment, unit)

    assert PAYMENT_EVENT in await receive_events(socket)


async def test_unknown_token_is_refused(open_socket, owner):
    socket = await open_socket()

    await socket.send_json_to({"token": "unknown", "membership": str(owner.id)})

    assert await receive_close_code(socket) == 4401


async def test_membership_of_another_user_is_refused(open_socket, owner, tenant):
    socket = await open_socket()
    token = await call_sync(create_session, tenant.user)

    await socket.send_json_to({"token": token, "membership": str(owner.id)})

    assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize("message", ["{", "[]", "null", '{"token": {}, "membership": "1"}'])
async def test_malformed_message_is_refused(open_socket, message):
    socket = await open_socket()

    await socket.send_to(message)

    assert await receive_close_code(socket) == 4400


async def test_socket_without_credentials_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_heartbeat_closes_socket_of_expired_token(subscribe_member, owner, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.2)
    socket = await subscribe_member(owner)

    await call_sync(owner.user.session_tokens.update, expires_at=timezone.now())

    assert await receive_close_code(socket) == 4401


async def test_removing_member_closes_socket(subscribe_member, owner_client, tenant):
    socket = await subscribe_member(tenant)

    await call_sync(owner_client.delete, f"/members/{tenant.id}")

    assert await receive_close_code(socket) == 4403


async def test_sign_out_closes_only_socket_of_that_token(subscribe_member, owner):
    token = await call_sync(create_session, owner.user)
    revoked_socket, other_socket = await subscribe_member(owner, token), await subscribe_member(owner)

    await call_sync(APIClient().post, "/api/v1/auth/logout", HTTP_AUTHORIZATION=f"Token {token}")

    assert await receive_close_code(revoked_socket) == 4401
    assert await other_socket.receive_nothing()
