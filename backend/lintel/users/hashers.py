from django.contrib.auth.hashers import Argon2PasswordHasher


class Argon2Hasher(Argon2PasswordHasher):
    """Argon2id with 19 MiB per hash; Django's default takes 100 MiB for each concurrent sign-in."""

    memory_cost = 19456
    parallelism = 1
