"""Codes that reach people as a link, and that they can also paste or type."""

import re
import secrets
from enum import StrEnum

from django.conf import settings

from lintel.core.tokens import hash_token

# Crockford's base 32 has no I, L, O or U. Twenty characters hold 100 bits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 4
GROUP_LENGTH = 5
CODE_PATTERN = re.compile("-".join([f"[{ALPHABET}]{{{GROUP_LENGTH}}}"] * GROUP_COUNT))
CONFUSABLE_CHARACTERS = str.maketrans("ILO", "110")


class LinkAction(StrEnum):
    """The app's deep link path that takes the code."""

    JOIN = "join"
    RESET_PASSWORD = "reset-password"
    VERIFY_EMAIL = "verify-email"


def generate_link_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_link_code(text: str) -> str:
    """Return the digest of the code in `text`, which is a typed code or a pasted link or message."""
    match = CODE_PATTERN.search(text)
    code = match.group() if match else text.upper().translate(CONFUSABLE_CHARACTERS)
    return hash_token("".join(filter(str.isalnum, code)))


def build_link_url(action: LinkAction, code: str) -> str:
    # Browsers do not send the fragment, so `code` stays out of access logs.
    return f"{settings.PUBLIC_URL}/open/{action}#{code}"
