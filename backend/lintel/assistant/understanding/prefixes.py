"""Separates conjunctions and prepositions that are written as part of the next word, as in Arabic."""

from collections.abc import Sequence

from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.tokens import Token, split_words


def split_prefixes(tokens: Sequence[Token], lexicon: Lexicon, directory: Directory) -> list[Token]:
    """Split each unknown word that is one of `lexicon.prefixes` followed by a known word or name."""
    stems = {stem.text for token in tokens for _, stem in _list_splits(token, lexicon)}
    if not stems:
        return list(tokens)
    name_words = {word for name in directory.find_names(stems) for word in split_words(name)}
    known_words = lexicon.vocabulary | name_words

    split_tokens: list[Token] = []
    for token in tokens:
        splits = [(prefix, stem) for prefix, stem in _list_splits(token, lexicon) if stem.text in known_words]
        split_tokens += splits[0] if splits and token.text not in name_words else [token]
    return split_tokens


def _list_splits(token: Token, lexicon: Lexicon) -> list[tuple[Token, Token]]:
    return [
        (Token(prefix, prefix), Token(token.text.removeprefix(prefix), token.source.removeprefix(prefix)))
        for prefix in lexicon.prefixes
        if token.text.startswith(prefix) and lexicon.is_unknown(token)
    ]
