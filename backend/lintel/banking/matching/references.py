import re

from stdnum import iso11649

from lintel.billing.services.numbers import PAYMENT_REFERENCE_LENGTH
from lintel.core.tabular.vocabulary import compact_text

# A lookahead, so that a false start such as "Dorf 12" does not hide a reference that follows it.
CANDIDATE_PATTERN = re.compile(rf"(?=(RF[0-9]{{2}}[0-9A-Z]{{6,{PAYMENT_REFERENCE_LENGTH - 4}}}))")


def find_reference_candidates(text: str) -> list[str]:
    """Return what looks like a payment reference in `text`, whatever its case, spaces and line breaks."""
    return CANDIDATE_PATTERN.findall(compact_text(text).upper())


def find_references(text: str) -> frozenset[str]:
    """Return the candidates in `text` that have the full length and valid check digits."""
    return frozenset(
        candidate
        for candidate in find_reference_candidates(text)
        if len(candidate) == PAYMENT_REFERENCE_LENGTH and iso11649.is_valid(candidate)
    )
