"""Reads the model-compiled records of local housing rules. No lawyer has reviewed them."""

import json
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

DATA_PATH = Path(__file__).parent / "data" / "regulations.json"


@dataclass(frozen=True)
class Regulation:
    jurisdiction: str
    topic: str
    # In English.
    summary: str
    # A missing key means that the limit is unknown, not that there is none.
    limits: dict[str, Any]
    legal_citation: str
    source: str
    source_date: str | None
    source_type: str
    additional_sources: list[str]
    # The last day on which the record is shown.
    valid_until: date | None


def list_regulations(jurisdiction: str, today: date) -> list[Regulation]:
    return [
        regulation
        for regulation in load_regulations()
        if regulation.jurisdiction == jurisdiction and today <= (regulation.valid_until or today)
    ]


def find_regulation(jurisdiction: str, topic: str, today: date) -> Regulation | None:
    return next((item for item in list_regulations(jurisdiction, today) if item.topic == topic), None)


@cache
def load_regulations() -> list[Regulation]:
    """Return every record, including those past their `valid_until`."""
    records = json.loads(DATA_PATH.read_bytes(), parse_float=Decimal)
    for record in records:
        record["valid_until"] = record["valid_until"] and date.fromisoformat(record["valid_until"])
    return [Regulation(**record) for record in records]
