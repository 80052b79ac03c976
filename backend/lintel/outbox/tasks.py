import time
from contextlib import closing

from celery import shared_task

from lintel.core.after_commit import enqueue_task
from lintel.outbox.delivery import deliver_next_message
from lintel.outbox.email import SharedEmailConnection

BATCH_SIZE = 200
# Ends a batch early when each attempt waits for a timeout.
MAX_BATCH_SECONDS = 20


@shared_task
def send_due_messages() -> None:
    """Send one batch, then queue the next, so that a large mailing does not block other jobs."""
    deadline = time.monotonic() + MAX_BATCH_SECONDS
    with closing(SharedEmailConnection()) as email_connection:
        for _ in range(BATCH_SIZE):
            if not deliver_next_message(email_connection):
                return
            if time.monotonic() >= deadline:
                break
    enqueue_task(send_due_messages)
