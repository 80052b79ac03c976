from typing import Literal
from uuid import UUID

from django.db import connection
from django.utils.crypto import get_random_string
from stdnum import iso11649
from stdnum.iso7064 import mod_97_10

from lintel.billing.models import BillingAccount, NumberSequence

PAYMENT_REFERENCE_LENGTH = 12
# No vowels, so that no word appears, and no characters that are read as one another.
REFERENCE_ALPHABET = "23456789CDFGHJKMNPQRTVWX"


def reserve_numbers(portfolio_id: UUID, name: Literal["invoice", "receipt"], count: int) -> range:
    """Return the next `count` numbers. The row stays locked until commit, so a rollback leaves no gap."""
    if not count:
        return range(0)
    sequence = NumberSequence()
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {sequence._meta.db_table} AS stored "
            "(id, created_at, portfolio_id, name, last_number) "
            "VALUES (%s, %s, %s, %s, %s) ON CONFLICT (portfolio_id, name) "
            "DO UPDATE SET last_number = stored.last_number + excluded.last_number RETURNING last_number",
            [sequence.id, sequence.created_at, portfolio_id, name, count],
        )
        [last_number] = cursor.fetchone()
    return range(last_number - count + 1, last_number + 1)


def generate_payment_references(count: int) -> list[str]:
    """Return `count` unused ISO 11649 references: random, since portfolios can share a bank account."""
    references: set[str] = set()
    while len(references) < count:
        references |= {_generate_reference() for _ in range(count - len(references))}
        accounts = BillingAccount.objects.filter(payment_reference__in=references)
        references -= set(accounts.values_list("payment_reference", flat=True))
    return list(references)


def _generate_reference() -> str:
    body = get_random_string(PAYMENT_REFERENCE_LENGTH - len("RF00"), REFERENCE_ALPHABET)
    return iso11649.validate(f"RF{mod_97_10.calc_check_digits(f'{body}RF')}{body}")
