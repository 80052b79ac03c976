from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.maintenance import texts
from lintel.maintenance.choices import (
    CommentAudience,
    WorkOrderAction,
)
from lintel.maintenance.models import WorkOrder
from lintel.maintenance.services.changes import begin_change, save_change
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import RESIDENT_ROLES, TEAM_ROLES


def list_comment_audiences(order: WorkOrder, member: Membership) -> list[CommentAudience]:
    """Return the audiences to which `member` may write, narrowest first."""
    if member.role in RESIDENT_ROLES:
        return [CommentAudience.SHARED]
    is_team = member.role in TEAM_ROLES
    is_available = {
        CommentAudience.TEAM: is_team,
        CommentAudience.VENDORS: bool(order.vendor_ids),
        CommentAudience.SHARED: bool(order.resident_member_id)
        and (is_team or member.id == order.vendor_member_id),
    }
    return [audience for audience in CommentAudience if is_available[audience]]


@transaction.atomic
def add_comment(actor: Membership, order_id: UUID, *, text: str, audience: str = "") -> None:
    """Append a comment. `audience` defaults to the narrowest one that `actor` may use."""
    change = begin_change(actor, order_id, WorkOrderAction.COMMENT)
    audiences = list_comment_audiences(change.order, actor)
    audience = audience or audiences[0]
    if audience not in audiences:
        raise InvalidInputError("audience", "invalid_choice", _("You cannot write to these people here."))
    vendor_ids = []
    if audience == CommentAudience.VENDORS:
        vendor_ids = change.order.vendor_ids if actor.role in TEAM_ROLES else [actor.id]
    save_change(
        change,
        texts.COMMENTED.bind_parameters(),
        note=text,
        is_shared=audience == CommentAudience.SHARED,
        vendor_ids=vendor_ids,
    )
