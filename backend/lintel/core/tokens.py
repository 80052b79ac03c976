import hashlib
import secrets


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the digest under which a high-entropy `token` is stored."""
    return hashlib.sha256(token.encode()).hexdigest()
