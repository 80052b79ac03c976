import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError, call_command
from django.db import connection
from psycopg import sql


def connect_to_redis() -> redis.Redis:
    try:
        client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3, socket_timeout=3)
        client.ping()
    except (redis.RedisError, ValueError) as error:
        raise CommandError("Redis does not answer: start it, or set REDIS_URL to its address.") from error
    return client


def connect_to_postgres() -> psycopg.Connection:
    """Connect to the maintenance database, since the configured one may not exist yet."""
    try:
        return psycopg.connect(
            **{**connection.get_connection_params(), "dbname": "postgres"}, autocommit=True
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"PostgreSQL does not answer: start it, or set DATABASE_URL to its address ({cause})."
        ) from error


def prepare_database() -> None:
    """Create the configured database if it is missing, and migrate it."""
    name = connection.settings_dict["NAME"]
    connect_to_redis()
    with connect_to_postgres() as postgres:
        if not postgres.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            postgres.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    call_command("migrate", verbosity=0)


def recreate_database() -> None:
    """Replace a test or benchmark database, and its queued tasks, with an empty one."""
    name = connection.settings_dict["NAME"]
    if not name.endswith(("_test", "_benchmark")):
        raise CommandError(f"database name must end in _test or _benchmark to be dropped, got {name!r}")
    with connect_to_postgres() as postgres:
        postgres.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
    redis_client = connect_to_redis()
    for key in redis_client.scan_iter(f"{name}:*"):
        redis_client.delete(key)
    prepare_database()
