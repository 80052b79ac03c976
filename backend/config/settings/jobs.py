"""Celery settings. Every periodic job is an idempotent scan, so a repeated or late run is harmless."""

from typing import Any

JOB_INTERVAL_SECONDS = {
    "lintel.outbox.tasks.send_due_messages": 30,
    "lintel.users.tasks.delete_expired_tokens": 3600,
    "lintel.portfolios.tasks.delete_expired_idempotency_records": 3600,
    "lintel.documents.tasks.delete_unattached_media": 3600,
    "lintel.documents.tasks.render_missing_documents": 3600,
    "lintel.ledger.tasks.repeat_due_expenses": 3600,
    "lintel.ledger.tasks.summarize_new_entries": 300,
    "lintel.billing.tasks.generate_due_invoices": 3600,
    "lintel.billing.tasks.review_due_dates": 300,
    "lintel.billing.tasks.store_missing_receipts": 3600,
    "lintel.leases.tasks.review_due_leases": 300,
    "lintel.banking.tasks.resume_bank_imports": 120,
    "lintel.imports.tasks.resume_unit_imports": 120,
    "lintel.messaging.tasks.send_due_reminders": 900,
    "lintel.messaging.tasks.review_pending_announcements": 30,
    "lintel.associations.tasks.review_funds": 300,
    "lintel.maintenance.tasks.review_work_orders": 60,
    "lintel.devices.tasks.review_due_devices": 10,
    "lintel.devices.tasks.delete_expired_samples": 3600,
}

CELERY_BEAT_SCHEDULE: dict[str, Any] = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval}}
    for task, interval in JOB_INTERVAL_SECONDS.items()
}
CELERY_BEAT_SCHEDULER = "celery.beat.Scheduler"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

# A worker empties its queues in name order, so PDFs wait for billing, messages and device stops.
CELERY_TASK_QUEUES: dict[str, Any] = {"celery": {}, "documents": {}}
CELERY_TASK_ROUTES = {
    "lintel.billing.tasks.store_portfolio_receipts": {"queue": "documents"},
    "lintel.documents.tasks.render_document": {"queue": "documents"},
}
