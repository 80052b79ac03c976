"""Checks deploy/ as far as is possible without a container engine."""

import json
import os
import shutil
import ssl
import subprocess
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

import pytest
import requests
from websockets.sync.client import connect

from lintel_dev.production.stack import HOST, PROJECT_DIRECTORY, find_free_ports, start_stack, wait_until

DEPLOY_DIRECTORY = PROJECT_DIRECTORY / "deploy"


def require_program(name):
    if not shutil.which(name):
        pytest.skip(f"{name} is not on PATH")


def run_compose_config(directory, **variables):
    require_program("docker-compose")
    shutil.copy(DEPLOY_DIRECTORY / "compose.yaml", directory)
    shutil.copy(DEPLOY_DIRECTORY / ".env.example", directory / ".env")
    command = ["docker-compose", "--profile=mqtt", "config", "--format=json"]
    environment = {"PATH": os.environ["PATH"], **variables}
    return subprocess.run(command, cwd=directory, env=environment, capture_output=True, text=True)


def test_compose_file_publishes_only_the_proxy_and_the_broker(tmp_path):
    result = run_compose_config(tmp_path, SECRET_KEY="key", POSTGRES_PASSWORD="password")

    services = json.loads(result.stdout)["services"]
    assert {name for name, service in services.items() if "ports" in service} == {"proxy", "mqtt-broker"}


def test_compose_file_refuses_an_empty_secret_key(tmp_path):
    assert "Set SECRET_KEY in .env" in run_compose_config(tmp_path, POSTGRES_PASSWORD="password").stderr


@dataclass
class Proxy:
    address: str
    certificate_path: Path

    def send_request(self, method, path, **options):
        return requests.request(
            method,
            f"https://{self.address}/api/v1{path}",
            verify=self.certificate_path,
            timeout=30,
            **options,
        )

    def is_ready(self):
        with suppress(OSError):
            return self.send_request("GET", "/health/ready").ok
        return False


@pytest.fixture(scope="module")
def proxy():
    """The Caddyfile in front of the API's command, on loopback and with a certificate of Caddy's own."""
    require_program("caddy")
    with start_stack(f"deployment-{os.getpid()}") as stack:
        _, api_port = stack.start_api()
        [port] = find_free_ports(1)
        local_options = f"admin off\nlocal_certs\nauto_https disable_redirects\ndefault_bind {HOST}"
        caddyfile = (DEPLOY_DIRECTORY / "Caddyfile").read_text().replace("admin off", local_options)
        (stack.directory / "Caddyfile").write_text(caddyfile.replace("api 8000", f"{HOST} {api_port}"))
        environment = {"PATH": os.environ["PATH"], "HOME": stack.directory, "DOMAIN": f"{HOST}:{port}"}
        stack.start_program(["caddy", "run"], cwd=stack.directory, env=environment)
        proxy = Proxy(f"{HOST}:{port}", stack.directory / ".local/share/caddy/pki/authorities/local/root.crt")
        wait_until(proxy.is_ready, "the proxy answers")
        yield proxy


def test_proxy_forwards_the_event_socket_over_tls(proxy):
    user = {"email": "ana@example.com", "password": "correct horse battery", "display_name": "Ana"}
    token = proxy.send_request("POST", "/auth/register", json=user).json()["token"]
    headers = {"Authorization": f"Token {token}"}
    portfolio = {"name": "Riverside", "type": "rental", "base_currency": "EUR"}
    proxy.send_request("POST", "/portfolios", json=portfolio, headers=headers)
    [membership] = proxy.send_request("GET", "/memberships", headers=headers).json()["results"]

    ssl_context = ssl.create_default_context(cafile=proxy.certificate_path)
    with connect(f"wss://{proxy.address}/api/v1/events", ssl=ssl_context) as event_socket:
        event_socket.send(json.dumps({"token": token, "membership": membership["id"]}))

        assert json.loads(event_socket.recv(timeout=30))["type"] == "ready"


def test_response_has_a_request_id_and_requires_tls_from_then_on(proxy):
    assert {"X-Request-Id", "Strict-Transport-Security"} <= set(proxy.send_request("GET", "/health").headers)
