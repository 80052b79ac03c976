"""What every write does last: log it, and tell the open apps to refetch."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

from lintel.core.after_commit import publish_event
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import ActivityLog, Membership

SYSTEM_ACTOR_NAME = "Lintel"


def record_activity(
    actor: Membership | None, text: StoredText, target: RecordReference, audience: Audience
) -> None:
    """Log `text`, whose `{actor}` placeholder is filled here, and publish the change to `audience`."""
    build_activity(actor, text, target, audience).save()
    publish_change(target.type, audience)


def build_activity(
    actor: Membership | None, text: StoredText, target: RecordReference, audience: Audience
) -> ActivityLog:
    """Build an unsaved log row. A bulk write inserts many and then publishes once."""
    return ActivityLog(
        member=actor,
        action=text["key"],
        parameters={**text["parameters"], "actor": actor.display_name if actor else SYSTEM_ACTOR_NAME},
        target_type=target.type,
        target_id=target.id,
        **audience.get_column_values(),
    )


def get_group_name(portfolio_id: UUID) -> str:
    return f"portfolio.{portfolio_id}"


def publish_changes(record_type: RecordType, audiences: Iterable[Audience]) -> None:
    """Publish one change for each group of `audiences` that differ only in their named members."""
    member_ids: dict[Audience, set[UUID]] = defaultdict(set)
    for audience in audiences:
        member_ids[replace(audience, member_ids=())].update(audience.member_ids)
    for audience, group_member_ids in member_ids.items():
        publish_change(record_type, replace(audience, member_ids=tuple(group_member_ids)))


def publish_change(record_type: RecordType, audience: Audience) -> None:
    """Tell `audience`, after commit, that records of `record_type` have changed."""
    publish_event(
        get_group_name(audience.portfolio_id),
        {
            "type": "forward.change",
            "record_type": str(record_type),
            "permission": str(audience.permission),
            "property_id": str(audience.property_id) if audience.property_id else None,
            "member_ids": [str(member_id) for member_id in audience.member_ids],
        },
    )
