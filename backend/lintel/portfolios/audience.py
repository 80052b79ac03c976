from collections.abc import Sequence
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any
from uuid import UUID

if TYPE_CHECKING:
    from lintel.portfolios.models import Membership


@dataclass(frozen=True)
class Audience:
    """Who may see an alert, a file, a log row or an event.

    It is the members in `member_ids`, and those who hold `permission` on `property_id`.
    Without a `property_id` it excludes members who are limited to some properties.
    """

    portfolio_id: UUID
    permission: str = ""
    property_id: UUID | None = None
    member_ids: Sequence[UUID] = ()

    def includes_member(self, membership: "Membership") -> bool:
        if membership.portfolio_id != self.portfolio_id:
            return False
        if membership.id in self.member_ids:
            return True
        return membership.has_permission(self.permission) and membership.can_access_property(self.property_id)

    def get_column_values(self) -> dict[str, Any]:
        """Return the keyword arguments that store this audience on an AudienceModel."""
        return {
            "portfolio_id": self.portfolio_id,
            "audience_permission": self.permission,
            "audience_property_id": self.property_id,
            "audience_member_ids": list(self.member_ids),
        }
