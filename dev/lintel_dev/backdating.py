from datetime import date, timedelta
from typing import Any

from django.db import models


def shift_dates(record: Any, interval: timedelta) -> None:
    for field in record._meta.concrete_fields:
        if isinstance(field, models.DateField) and (value := getattr(record, field.name)):
            setattr(record, field.name, value - interval)
    for increase in getattr(record, "deferred_increases", []):
        increase[0] = (date.fromisoformat(increase[0]) - interval).isoformat()
    record.save()
