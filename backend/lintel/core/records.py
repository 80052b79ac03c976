from dataclasses import dataclass
from uuid import UUID

from lintel.core.models import RecordType


@dataclass(frozen=True)
class RecordReference:
    """Identifies a record that the app can open."""

    type: RecordType
    id: UUID
