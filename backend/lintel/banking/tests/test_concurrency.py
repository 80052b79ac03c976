from functools import partial

import pytest

from lintel.banking.tests.factories import build_row, import_rows
from lintel.billing.models import Payment
from tests.concurrency import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_of_one_file_post_once(owner, account):
    run_concurrently([partial(import_rows, owner, build_row(account.payment_reference))] * 3)

    assert Payment.objects.count() == 1
