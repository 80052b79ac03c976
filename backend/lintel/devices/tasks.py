from celery import shared_task

from lintel.devices.services import jobs, readings


@shared_task
def review_due_devices() -> None:
    jobs.review_due_devices()


@shared_task
def delete_expired_samples() -> None:
    readings.delete_expired_samples()
