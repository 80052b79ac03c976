"""A private Mosquitto on a free loopback port, with the access rules in deploy/mosquitto."""

import getpass
import os
import shutil
import socket
import subprocess
import time

from django.conf import settings

from lintel.devices.mqtt.bridge import create_client

MOSQUITTO_PATH = shutil.which("mosquitto", path=os.pathsep.join([os.environ["PATH"], "/usr/sbin"]))
CONFIG_DIRECTORY = settings.BASE_DIR.parent / "deploy" / "mosquitto"
INSTALLATION_OPTIONS = ("listener", "certfile", "keyfile", "password_file", "acl_file")
PASSWORD = "test-password"


def wait_until(condition, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition was still false after {timeout_seconds} s"
        time.sleep(0.05)


class Broker:
    def __init__(self, directory, user_names):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
        password_path = directory / "passwords"
        password_path.write_text("".join(f"{user_name}:{PASSWORD}\n" for user_name in user_names))
        password_path.chmod(0o600)
        subprocess.run(["mosquitto_passwd", "-U", password_path], check=True)
        documented_lines = (CONFIG_DIRECTORY / "mosquitto.conf").read_text().splitlines()
        lines = [
            f"listener {self.port} 127.0.0.1",
            f"user {getpass.getuser()}",
            f"password_file {password_path}",
            f"acl_file {CONFIG_DIRECTORY / 'acl'}",
            *(line for line in documented_lines if not line.startswith(INSTALLATION_OPTIONS)),
        ]
        self.config_path = directory / "mosquitto.conf"
        self.config_path.write_text("\n".join(lines) + "\n")
        self.log_path = directory / "mosquitto.log"

    def get_url(self, user_name):
        return f"mqtt://{user_name}:{PASSWORD}@127.0.0.1:{self.port}"

    def start_process(self):
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen([MOSQUITTO_PATH, "-c", self.config_path], stderr=log_file)
        wait_until(lambda: " running\n" in self.log_path.read_text())

    def kill_process(self):
        self.process.kill()
        self.process.wait()


class DeviceConnection:
    """A device's MQTT client. It records the non-empty payloads that it receives."""

    def __init__(self, broker_url, subscription):
        self.payloads = []
        self.subscription_count = 0
        self.client = create_client(broker_url)
        self.client.on_connect = lambda client, *_: client.subscribe(subscription)
        self.client.on_subscribe = self._count_subscription
        self.client.on_message = self._record_message
        self.client.loop_start()
        wait_until(lambda: self.subscription_count == 1)

    def publish_message(self, topic, payload, retain=False):
        self.client.publish(topic, payload, qos=1, retain=retain).wait_for_publish(10)

    def close(self):
        self.client.disconnect()
        self.client.loop_stop()

    def _count_subscription(self, *_):
        self.subscription_count += 1

    def _record_message(self, client, userdata, message):
        if message.payload:
            self.payloads.append(message.payload.decode())
