from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before slow work. The next query takes another."""
    if "pool" in connection.settings_dict["OPTIONS"] and not connection.in_atomic_block:
        connection.close()
