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


@pytest.mark.parametrize(
    ("language", "text", "expected_amount"),
    [
        ("es", "más de 2 mil", 2000),
        ("es", "más de cuatro mil quinientos", 4500),
        ("it", "più di 2 mila", 2000),
        ("it", "più di 2mila", 2000),
        ("pt", "mais de R$ 1,5 mil", 1500),
    ],
)
def test_amount_is_multiplied_by_thousand_word(language, text, expected_amount):
    [token] = mark_values(tokenize_text(text), load_lexicon(language))

    assert token.value == {"amount_above": expected_amount}
