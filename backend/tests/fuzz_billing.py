"""More random billing histories than the ordinary tests run. Run it with `npm run test:fuzz`."""

import pytest

from lintel.billing.tests.account_machines import MACHINE_CLASSES, check_random_histories
from tests.fuzz_values import EXAMPLE_COUNT, SEED

HISTORIES_PER_EXAMPLE = 8


@pytest.mark.parametrize("machine_class", MACHINE_CLASSES)
def test_billing_invariants_hold_for_random_histories(db, machine_class):
    check_random_histories(machine_class, SEED, EXAMPLE_COUNT * HISTORIES_PER_EXAMPLE)
