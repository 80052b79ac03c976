import pytest
from django.conf import settings
from django.utils.module_loading import import_string

from config.celery import app


@pytest.mark.parametrize("task_name", [*settings.JOB_INTERVAL_SECONDS, *settings.CELERY_TASK_ROUTES])
def test_task_goes_to_a_queue_that_a_worker_reads_by_default(task_name):
    queue = app.amqp.router.route({}, import_string(task_name).name)["queue"]

    assert queue.name in settings.CELERY_TASK_QUEUES
