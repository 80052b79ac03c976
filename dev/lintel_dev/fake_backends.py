"""SMS and push backends that append each message to a file as a line of JSON, and log it."""

import json
import logging
from typing import Any

from django.conf import settings
from django.utils import timezone

from lintel.outbox.models import DeliveryStatus
from lintel.outbox.sms import SendResult

logger = logging.getLogger("lintel.fakes")

FAILING_NUMBER_SUFFIX = "0000"


class FakeSmsBackend:
    def send(self, to: str, body: str) -> SendResult:
        if to.endswith(FAILING_NUMBER_SUFFIX):
            return DeliveryStatus.FAILED
        _record_message("sms", to=to, body=body)
        return DeliveryStatus.SENT


class FakePushBackend:
    def register(self, device_token: str) -> str:
        return device_token

    def send(self, to: str, title: str, body: str, data: dict[str, str]) -> SendResult:
        _record_message("push", to=to, title=title, body=body, data=data)
        return DeliveryStatus.SENT


def _record_message(channel: str, **fields: Any) -> None:
    line = json.dumps({"sent_at": timezone.now().isoformat(), **fields}, ensure_ascii=False)
    output_directory = settings.RECORDED_MESSAGE_DIRECTORY  # type: ignore[misc]
    output_directory.mkdir(parents=True, exist_ok=True)
    with (output_directory / f"{channel}.jsonl").open("a", encoding="utf-8") as file:
        file.write(f"{line}\n")
    logger.info("%s %s", channel, line)
