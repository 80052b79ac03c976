from decimal import Decimal

import pytest

from lintel.assistant.understanding.lexicon import load_lexicon
from lintel.assistant.understanding.tokens import tokenize_text
from lintel.assistant.understanding.values import mark_values


@pytest.mark.parametrize(
    ("text", "expected_amount"), [("1 000", "1000"), ("2\u202f500,50", "2500.50"), ("1 200 000", "1200000")]
)
def test_amount_is_parsed_with_space_separated_thousands(text, expected_amount):
    [token] = mark_values(tokenize_text(f"plus de {text}"), load_lexicon("fr"))

    assert token.value == {"amount_above": Decimal(expected_amount)}
