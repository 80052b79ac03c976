"""Compares words regardless of case, accents, spacing and punctuation."""

import re

from lintel.core.search import normalize_text

CJK_CHARACTERS = "\u3040-\u30ff\u3400-\u9fff"
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.lower() if text.isascii() else normalize_text(text))


def compact_text(text: str) -> str:
    return "".join(split_words(text))


def build_vocabulary(*phrase_lists: str) -> frozenset[str]:
    """Return the compact form of each phrase in the comma-separated `phrase_lists`."""
    return frozenset(compact_text(phrase) for phrases in phrase_lists for phrase in phrases.split(","))


TOTAL_WORDS = build_vocabulary(
    "total, totals, subtotal, subtotals, sum, average, totaux, summe, zwischensumme, gesamt, gesamtsumme",
    "insgesamt, gesamtergebnis, totales, suma, totais, soma, totale, totali, subtotale",
    "المجموع, مجموع, الإجمالي, إجمالي",
)
CJK_TOTAL_PATTERN = re.compile("[合小总総總][计計]")


def is_total_label(text: str) -> bool:
    return not TOTAL_WORDS.isdisjoint(split_words(text)) or bool(CJK_TOTAL_PATTERN.search(text))
