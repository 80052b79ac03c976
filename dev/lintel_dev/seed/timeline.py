import heapq
from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from itertools import count

import time_machine
from django.utils import timezone

from lintel.core.dates import add_months


class Timeline:
    """Runs events in order, each with the clock set to its instant. An event may add later ones."""

    def __init__(self) -> None:
        self.now = timezone.now()
        self.today = self.now.date()
        # The first day of the seeded history, which covers this month and the twelve before it.
        self.start_date = add_months(self.today.replace(day=1), -12)
        self._events: list[tuple[datetime, int, Callable[[], object]]] = []
        self._sequence = count()

    def schedule_on(self, day: date, event: Callable[[], object], hour: int = 9) -> None:
        """Run `event` on `day`, unless that is in the future."""
        if day <= self.today:
            self._schedule_event(min(datetime.combine(day, time(hour), UTC), self.now), event)

    def schedule_before_now(self, interval: timedelta, event: Callable[[], object]) -> None:
        self._schedule_event(self.now - interval, event)

    def run_events(self) -> None:
        while self._events:
            instant, _, event = heapq.heappop(self._events)
            with time_machine.travel(instant):
                event()

    def _schedule_event(self, instant: datetime, event: Callable[[], object]) -> None:
        heapq.heappush(self._events, (instant, next(self._sequence), event))
