"""Starts server processes on loopback for tests and benchmarks."""

import socket
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager


@contextmanager
def start_module(*arguments: str, pass_fds: Sequence[int] = ()) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        [sys.executable, "-m", *arguments], stdin=subprocess.DEVNULL, stdout=sys.stderr, pass_fds=pass_fds
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def start_api() -> Iterator[int]:
    """Run the API on a free port and yield the port. Requests wait in the backlog until it has loaded."""
    with start_api_process() as (port, _):
        yield port


@contextmanager
def start_api_process() -> Iterator[tuple[int, subprocess.Popen[bytes]]]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        options = [
            f"--fd={listener.fileno()}",
            "--log-level=warning",
            "--lifespan=off",
            "--timeout-keep-alive=3600",
        ]
        with start_module(
            "uvicorn", "config.asgi:application", *options, pass_fds=[listener.fileno()]
        ) as process:
            port = listener.getsockname()[1]
            # If the API exits, requests must be refused instead of waiting in the backlog.
            listener.close()
            yield port, process


def start_worker() -> AbstractContextManager[subprocess.Popen[bytes]]:
    return start_module(
        "celery", "--quiet", "--app=config", "worker", "--pool=solo", "--without-mingle", "--without-gossip"
    )
