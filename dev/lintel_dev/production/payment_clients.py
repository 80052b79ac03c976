"""Clients that retry each payment with its idempotency key, as the app's write queue does."""

import json
import time
from contextlib import closing
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from http.client import HTTPConnection, HTTPException
from uuid import UUID, uuid4

from lintel_dev.production.stack import HOST

MAX_ATTEMPT_COUNT = 60
MAX_RETRY_DELAY_SECONDS = 2
REQUEST_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class PlannedPayment:
    index: int
    membership_id: UUID
    unit_id: UUID
    amount: Decimal
    date: date
    idempotency_key: UUID = field(default_factory=uuid4)


@dataclass
class PaymentSender:
    ports: list[int]
    token: str
    deadline: float
    # The id in the server's response, by the payment's index.
    acknowledged_ids: dict[int, str] = field(default_factory=dict)
    # A status code or an exception name for each failed attempt.
    failures: list[int | str] = field(default_factory=list)

    def send_payment(self, payment: PlannedPayment) -> None:
        for attempt_index in range(MAX_ATTEMPT_COUNT):
            if time.monotonic() > self.deadline:
                return
            port = self.ports[(payment.index + attempt_index) % len(self.ports)]
            try:
                status, content = self._post_payment(port, payment)
            except (OSError, HTTPException) as error:
                self.failures.append(type(error).__name__)
            else:
                if status == 201:
                    self.acknowledged_ids[payment.index] = json.loads(content)["id"]
                    return
                self.failures.append(status)
                if status < 500:
                    raise RuntimeError(f"payment {payment.index} was refused with {status}: {content!r}")
            time.sleep(min(0.1 * 2**attempt_index, MAX_RETRY_DELAY_SECONDS))

    def _post_payment(self, port: int, payment: PlannedPayment) -> tuple[int, bytes]:
        headers = {
            "Authorization": f"Token {self.token}",
            "X-Membership-Id": str(payment.membership_id),
            "Idempotency-Key": str(payment.idempotency_key),
            "X-Forwarded-Proto": "https",
            "Content-Type": "application/json",
        }
        body = {
            "unit": payment.unit_id,
            "amount": payment.amount,
            "date": payment.date,
            "method": "bank",
            "reference": str(payment.index),
        }
        with closing(HTTPConnection(HOST, port, timeout=REQUEST_TIMEOUT_SECONDS)) as connection:
            connection.request("POST", "/api/v1/payments", json.dumps(body, default=str), headers)
            response = connection.getresponse()
            return response.status, response.read()
