from celery import shared_task

from lintel.core.after_commit import enqueue_task
from lintel.outbox.delivery import deliver_next_message

BATCH_SIZE = 200


@shared_task
def send_due_messages() -> None:
    """Send one batch, then queue the next, so that a large mailing does not block other jobs."""
    for _ in range(BATCH_SIZE):
        if not deliver_next_message():
            return
    enqueue_task(send_due_messages)
