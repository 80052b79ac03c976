from string import ascii_uppercase
from typing import NamedTuple

from django.db import models
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError

MAX_BULK_UNIT_COUNT = 2000


class UnitLabelStyle(models.TextChoices):
    FLOOR_LETTER = "floor_letter"  # 3A, 3B
    FLOOR_NUMBER = "floor_number"  # 301, 302
    SEQUENTIAL = "sequential"  # 1, 2


class UnitLabel(NamedTuple):
    label: str
    floor: int


def generate_unit_labels(
    *,
    first_floor: int,
    last_floor: int,
    units_per_floor: int,
    label_style: str = UnitLabelStyle.FLOOR_LETTER,
    prefix: str = "",
) -> list[UnitLabel]:
    floors = range(first_floor, last_floor + 1)
    if not floors:
        raise InvalidInputError("last_floor", "min_value", _("The last floor cannot be below the first."))
    if len(floors) * units_per_floor > MAX_BULK_UNIT_COUNT:
        message = _("You can add up to {limit} units at a time.").format(limit=MAX_BULK_UNIT_COUNT)
        raise InvalidInputError("units_per_floor", "too_many_units", message)
    if label_style == UnitLabelStyle.FLOOR_LETTER and units_per_floor > len(ascii_uppercase):
        message = _("Letters cover 26 units a floor. Choose numbers instead.")
        raise InvalidInputError("units_per_floor", "too_many_units", message)

    labels: list[UnitLabel] = []
    for floor in floors:
        for index in range(units_per_floor):
            if label_style == UnitLabelStyle.FLOOR_LETTER:
                label = f"{floor}{ascii_uppercase[index]}"
            elif label_style == UnitLabelStyle.FLOOR_NUMBER:
                label = f"{floor}{index + 1:0{max(2, len(str(units_per_floor)))}}"
            else:
                label = str(len(labels) + 1)
            labels.append(UnitLabel(f"{prefix}{label}".strip(), floor))
    return labels
