from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(calls):
    """Start `calls` together, each on its own thread and connection, and return their results.

    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(calls))

    def run_call(call):
        try:
            barrier.wait()
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
