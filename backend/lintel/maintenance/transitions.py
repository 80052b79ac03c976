"""Who may take which action in which status. Services and the app's buttons both follow this table."""

from collections.abc import Collection
from enum import Enum, auto
from typing import NamedTuple

from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, ConflictError
from lintel.maintenance.choices import OPEN_STATUSES
from lintel.maintenance.choices import WorkOrderAction as Action
from lintel.maintenance.choices import WorkOrderStatus as Status
from lintel.maintenance.models import WorkOrder
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import RESIDENT_ROLES, Permission, Role


class Party(Enum):
    """A member's relation to one order. A member can be several parties."""

    MANAGER = auto()
    APPROVER = auto()
    RESIDENT = auto()
    # Asked to quote while the order is quoting; the assigned vendor in every other status.
    VENDOR = auto()


class Transition(NamedTuple):
    action: Action
    parties: set[Party]
    source_statuses: Collection[Status]
    # None keeps the status.
    target_status: Status | None


MANAGER, APPROVER, RESIDENT, VENDOR = Party

TRANSITIONS = (
    Transition(Action.REQUEST_QUOTES, {MANAGER}, [Status.SUBMITTED, Status.QUOTING], Status.QUOTING),
    Transition(Action.SUBMIT_QUOTE, {MANAGER}, [Status.SUBMITTED], Status.QUOTING),
    Transition(Action.SUBMIT_QUOTE, {MANAGER, VENDOR}, [Status.QUOTING], None),
    Transition(Action.APPROVE_QUOTE, {APPROVER}, [Status.QUOTING], Status.APPROVED),
    Transition(Action.DECLINE_QUOTE, {APPROVER, VENDOR}, [Status.QUOTING], None),
    Transition(Action.ASSIGN, {MANAGER}, [Status.SUBMITTED, Status.QUOTING], Status.APPROVED),
    Transition(Action.UNASSIGN, {MANAGER, VENDOR}, [Status.APPROVED, Status.IN_PROGRESS], Status.SUBMITTED),
    Transition(Action.START, {MANAGER}, [Status.SUBMITTED, Status.QUOTING], Status.IN_PROGRESS),
    Transition(Action.START, {MANAGER, VENDOR}, [Status.APPROVED], Status.IN_PROGRESS),
    Transition(Action.COMPLETE, {MANAGER, VENDOR}, [Status.APPROVED, Status.IN_PROGRESS], Status.DONE),
    Transition(Action.CLOSE, {MANAGER}, [Status.APPROVED, Status.IN_PROGRESS, Status.DONE], Status.CLOSED),
    Transition(Action.REJECT, {MANAGER}, OPEN_STATUSES, Status.REJECTED),
    Transition(Action.CANCEL, {RESIDENT}, [Status.SUBMITTED, Status.QUOTING], Status.REJECTED),
    Transition(Action.REOPEN, {MANAGER, RESIDENT}, [Status.DONE], Status.IN_PROGRESS),
    Transition(Action.REOPEN, {MANAGER}, [Status.CLOSED], Status.IN_PROGRESS),
    Transition(Action.REOPEN, {MANAGER}, [Status.REJECTED], Status.SUBMITTED),
    Transition(Action.CHANGE_SLA, {MANAGER}, OPEN_STATUSES, None),
    Transition(Action.COMMENT, set(Party), list(Status), None),
)


def list_allowed_actions(order: WorkOrder, member: Membership) -> list[Action]:
    transitions = _list_member_transitions(order, member)
    return [transition.action for transition in transitions if order.status in transition.source_statuses]


def get_target_status(order: WorkOrder, member: Membership, action: Action) -> str:
    """Return the status of `order` after `member` takes `action`, or raise if TRANSITIONS forbids it."""
    transitions = [row for row in _list_member_transitions(order, member) if row.action == action]
    if not transitions:
        raise AccessDeniedError
    for transition in transitions:
        if order.status in transition.source_statuses:
            return transition.target_status or order.status
    raise ConflictError(_("This step is not possible at this stage of the repair."), "invalid_transition")


def _list_member_transitions(order: WorkOrder, member: Membership) -> list[Transition]:
    is_party = {
        MANAGER: member.has_permission(Permission.MANAGE_MAINTENANCE),
        APPROVER: member.has_permission(Permission.APPROVE_QUOTES),
        RESIDENT: member.role in RESIDENT_ROLES and member.id == order.resident_member_id,
        VENDOR: member.role == Role.VENDOR and member.id in order.vendor_ids,
    }
    return [row for row in TRANSITIONS if any(is_party[party] for party in row.parties)]
