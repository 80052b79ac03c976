from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction


@contextmanager
def discard_writes() -> Iterator[None]:
    """Roll back the block and its on-commit calls, so that a preview can run the real write."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
