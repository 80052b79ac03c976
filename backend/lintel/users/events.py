"""Events for all of one user's open WebSockets."""

from uuid import UUID

from lintel.core.after_commit import publish_event


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_access_change(user_id: UUID) -> None:
    """Make the user's sockets check their token and membership again, after commit."""
    publish_event(get_user_group_name(user_id), {"type": "handle.access.change"})


def publish_write_result(user_id: UUID, idempotency_key: UUID) -> None:
    """Tell the user's apps that a write has committed, in case its HTTP response is lost."""
    publish_event(
        get_user_group_name(user_id),
        {"type": "forward.write.result", "idempotency_key": str(idempotency_key)},
    )
