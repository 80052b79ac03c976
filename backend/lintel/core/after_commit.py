"""The only path from a write to Redis. An outage delays side effects but never fails the write."""

import asyncio
import logging
import os
import time
from collections.abc import Callable
from functools import cache
from threading import Thread
from typing import Any

from celery import Task
from channels.layers import get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.25
BACKOFF_SECONDS = 5

_retry_time = 0.0


def enqueue_task(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Queue `task` after commit. The call can be lost, so a periodic scan must cover the same work."""
    _call_redis_on_commit(lambda: task.delay(*arguments))


def publish_event(group: str, event: dict[str, Any]) -> None:
    """Send `event` to the Channels `group` after commit. The event can be lost."""
    loop = _start_publisher_loop(os.getpid())
    _call_redis_on_commit(lambda: asyncio.run_coroutine_threadsafe(_send_event(group, event), loop).result())


@cache
def _start_publisher_loop(process_id: int) -> asyncio.AbstractEventLoop:
    """Start one event loop for each `process_id`, since a forked worker inherits no thread.

    The channel layer keeps a connection for each loop, so a temporary loop would reconnect for every event.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop


async def _send_event(group: str, event: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layer.group_send(group, event)


def _call_redis_on_commit(redis_call: Callable[[], object]) -> None:
    def call_redis() -> None:
        global _retry_time
        if time.monotonic() < _retry_time:
            return
        try:
            redis_call()
        except Exception as error:
            _retry_time = time.monotonic() + BACKOFF_SECONDS
            logger.warning("Redis call failed; skipping Redis for %s s: %r", BACKOFF_SECONDS, error)

    transaction.on_commit(call_redis)
