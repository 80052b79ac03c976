from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from lintel.billing.models import BillingAccount
from lintel.billing.models.account_rows import AccountRow
from lintel.core.bulk import insert_instances
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.portfolios.activity import build_activity, publish_changes
from lintel.portfolios.models import Membership


class AccountActivity(NamedTuple):
    account: BillingAccount
    record_id: UUID
    template: TextTemplate
    # The template's parameters other than `actor` and `unit`.
    parameters: Mapping[str, TextParameter]


def record_account_activities(
    actor: Membership | None, record_type: RecordType, activities: Sequence[AccountActivity]
) -> None:
    """Log each of `activities`, and publish one change for each of their properties."""
    insert_instances(
        [
            build_activity(
                actor,
                template.bind_parameters(unit=account.get_unit_name(), **parameters),
                RecordReference(record_type, record_id),
                account.get_audience(),
            )
            for account, record_id, template, parameters in activities
        ]
    )
    publish_account_changes(record_type, (activity.account for activity in activities))


def publish_account_changes(record_type: RecordType, accounts: Iterable[BillingAccount | AccountRow]) -> None:
    publish_changes(record_type, (account.get_audience() for account in accounts))
