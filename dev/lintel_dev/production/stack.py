"""The Compose file's processes under production settings, with their own PostgreSQL and Redis on loopback."""

import os
import secrets
import shlex
import shutil
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, suppress
from http.client import HTTPConnection, HTTPException
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import yaml

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]
HOST = "127.0.0.1"


class ServerProcess:
    def __init__(self, command: list[str], **options: Any) -> None:
        self.command = command
        self.options = options
        self.start_process()

    def start_process(self) -> None:
        self.process = subprocess.Popen(self.command, stdin=subprocess.DEVNULL, **self.options)

    def kill_process(self) -> None:
        """Send SIGKILL to the process and its children, as a crash of its container would."""
        if self.process.poll() is not None:
            return
        self.process.send_signal(signal.SIGSTOP)
        children = subprocess.run(["pgrep", "-P", str(self.process.pid)], capture_output=True)
        for child_id in children.stdout.split():
            with suppress(ProcessLookupError):
                os.kill(int(child_id), signal.SIGKILL)
        self.process.kill()
        self.process.wait()


class ProductionStack:
    def __init__(self, directory: Path, log_path: Path, exit_stack: ExitStack) -> None:
        self.directory = directory
        self.log_path = log_path
        self.exit_stack = exit_stack
        self.log_file = exit_stack.enter_context(log_path.open("w"))
        self.postgres_port, self.redis_port = find_free_ports(2)
        self.password = secrets.token_hex(16)
        self.variables = {
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": f"https://{HOST}",
            "DATABASE_URL": f"postgres://lintel:{self.password}@{HOST}:{self.postgres_port}/postgres",
            "REDIS_URL": f"redis://:{self.password}@{HOST}:{self.redis_port}/0",
            "MEDIA_ROOT": str(directory / "media"),
            "PROXY_COUNT": "1",
            "LOG_REQUESTS": "true",
        }

    def start_databases(self) -> None:
        self.postgres = self._start_postgres()
        redis_options = ["--bind", HOST, "--port", str(self.redis_port), "--requirepass", self.password]
        self.redis = self.start_program(["redis-server", *redis_options, "--save", ""], cwd=self.directory)
        if self.start_service("manage").process.wait(timeout=300):
            raise RuntimeError(f"the migration failed; see {self.log_path}")

    def start_api(self) -> tuple[ServerProcess, int]:
        [port] = find_free_ports(1)
        process = self.start_service("api", f"--host={HOST}", f"--port={port}")
        wait_until(lambda: is_api_ready(port), "the API is ready")
        return process, port

    def start_service(self, name: str, *extra_arguments: str) -> ServerProcess:
        """Run the command of the Compose service `name`. It inherits no setting, and cannot import `dev/`."""
        service = yaml.safe_load((PROJECT_DIRECTORY / "deploy/compose.yaml").read_text())["services"][name]
        command = shlex.split(f"{service.get('entrypoint', '')} {service['command']}")
        search_path = os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]])
        environment = {**self.variables, "PATH": search_path, "HOME": str(self.directory)}
        return self.start_program(
            [*command, *extra_arguments], cwd=PROJECT_DIRECTORY / "backend", env=environment
        )

    def start_program(self, command: list[str], **options: Any) -> ServerProcess:
        process = ServerProcess(command, stdout=self.log_file, stderr=self.log_file, **options)
        self.exit_stack.callback(process.kill_process)
        return process

    def _start_postgres(self) -> ServerProcess:
        program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        directory = Path(self.exit_stack.enter_context(TemporaryDirectory()))
        (directory / "password").write_text(self.password)
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        initdb_options = ["--username=lintel", "--pwfile=password", "--auth=scram-sha-256", "--encoding=UTF8"]
        subprocess.check_output(
            [f"{program_directory}/initdb", *initdb_options, "data"], cwd=directory, user=user
        )
        address_options = ["-h", HOST, "-p", str(self.postgres_port)]
        command = [f"{program_directory}/postgres", "-D", "data", "-k", "", *address_options]
        process = self.start_program(command, cwd=directory, user=user)
        ready_command = [f"{program_directory}/pg_isready", "--quiet", *address_options]
        wait_until(lambda: subprocess.run(ready_command).returncode == 0, "PostgreSQL is ready")
        return process


@contextmanager
def start_stack(log_name: str) -> Iterator[ProductionStack]:
    log_path = PROJECT_DIRECTORY / "var" / "logs" / f"{log_name}.log"
    log_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory() as directory, ExitStack() as exit_stack:
        stack = ProductionStack(Path(directory), log_path, exit_stack)
        stack.start_databases()
        yield stack


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as listeners:
        return [
            listeners.enter_context(socket.create_server((HOST, 0))).getsockname()[1]
            for _ in range(port_count)
        ]


def is_api_ready(port: int) -> bool:
    connection = HTTPConnection(HOST, port, timeout=15)
    try:
        connection.request("GET", "/api/v1/health/ready")
        return connection.getresponse().status == 200
    except (OSError, HTTPException):
        return False
    finally:
        connection.close()


def wait_until(is_satisfied: Callable[[], object], description: str, timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(0.1)
