"""What a device tells the server, whichever protocol carries it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID


@dataclass(frozen=True)
class DeviceState:
    on: bool
    level: int | None = None


@dataclass(frozen=True)
class Reading:
    value: float
    unit: str = ""


@dataclass(frozen=True)
class Report:
    """Without a state, reading or command it is a heartbeat."""

    state: DeviceState | None = None
    reading: Reading | None = None
    command_id: UUID | None = None
    measured_at: datetime | None = None
