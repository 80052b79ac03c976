"""Replaces most generated ids, dates and amounts with real ones, so that requests pass validation."""

import os
import re
from datetime import timedelta
from functools import cache
from uuid import uuid4

from django.apps import apps
from django.urls import resolve

from lintel.core.tokens import generate_token, hash_token
from lintel.devices.models import Device
from lintel.portfolios.models import Portfolio
from lintel.users.sessions import create_session

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "2"))

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
DECIMAL_FIELD_PATTERN = re.compile(r"(amount|price|rent|deposit|percent|rate|value|cost|reading|sqm|share)$")
REAL_VALUE_PROBABILITY = 0.9

DAY_OFFSETS = [-400, -31, -1, 0, 0, 0, 1, 31, 400]
BOUNDARY_DATES = ["0001-01-01", "1900-01-01", "2100-12-31", "9999-12-31"]
DECIMALS = ["0", "0.01", "1", "5", "50", "100", "100", "1000", "999999999999.99"]
VALUES_BY_SUFFIX = {
    "currency": ["EUR", "EUR", "GBP", "AED", "JPY"],
    "email": ["ana@example.com"],
    "phone": ["+447400123456"],
    "time_zone": ["UTC", "Australia/Sydney"],
    "password": ["correct horse battery"],
    "cursor": [""],
    "jurisdiction": ["", "IE"],
}
# Request fields that are not named after a foreign key.
MODEL_LABELS = {
    "photo": "documents.Media",
    "properties": "properties.Property",
    "vendor": "portfolios.Membership",
    "lease": "leases.Lease",
}


class FuzzActor:
    def __init__(self, membership):
        self.membership = membership
        self.token = create_session(membership.user)
        self.list_ids = cache(self._list_ids)

    def _list_ids(self, model):
        if model is Portfolio:
            return [str(self.membership.portfolio_id)]
        records = model._default_manager.all()
        if hasattr(records, "filter_by_membership"):
            records = records.filter_by_membership(self.membership)
        return [str(record_id) for record_id in records.order_by("id").values_list("id", flat=True)]

    def build_headers(self, case):
        if case.path.endswith("/readings"):
            device_key = generate_token()
            if UUID_PATTERN.fullmatch(case.path_parameters["id"]):
                Device.objects.filter(id=case.path_parameters["id"]).update(key_digest=hash_token(device_key))
            return {"Authorization": f"Device {device_key}"}
        return {"Authorization": f"Token {self.token}", "X-Membership-Id": str(self.membership.id)}


def choose_actor(actors, path, random):
    """Prefer an actor who can read a record of the kind that `path` names."""
    model = find_path_model(path)
    return random.choice([actor for actor in actors if model and actor.list_ids(model)] or actors)


def apply_real_values(case, actor, random, omitted_fields=()):
    def choose_id(model, default):
        record_ids = actor.list_ids(model) if model else []
        return random.choice(record_ids) if record_ids else default

    def replace_value(name, value):
        if isinstance(value, dict):
            return {key: replace_value(key, item) for key, item in value.items() if key not in omitted_fields}
        if isinstance(value, list):
            return [replace_value(name, item) for item in value]
        if not isinstance(value, str) or random.random() > REAL_VALUE_PROBABILITY:
            return value
        if UUID_PATTERN.fullmatch(value):
            return choose_id(find_field_model(name), value)
        if DATE_PATTERN.fullmatch(value):
            today = actor.membership.portfolio.get_today()
            near_dates = [str(today + timedelta(days=offset)) for offset in DAY_OFFSETS]
            return random.choice([*near_dates, random.choice(BOUNDARY_DATES)])
        if DECIMAL_FIELD_PATTERN.search(name):
            return random.choice(DECIMALS)
        values = next(
            (values for suffix, values in VALUES_BY_SUFFIX.items() if name.endswith(suffix)),
            [value, value or "Text"],
        )
        return random.choice(values)

    path_model = find_path_model(case.path)
    return case.operation.Case(
        method=case.method,
        path_parameters={name: choose_id(path_model, value) for name, value in case.path_parameters.items()},
        headers={name: value for name, value in case.headers.items() if name != "Authorization"},
        query=replace_value("", case.query),
        body=replace_value("", case.body),
        media_type=case.media_type,
    )


@cache
def find_path_model(path):
    queryset = getattr(resolve(path.format(id=uuid4())).func.cls, "queryset", None)
    return find_field_model(path.split("/")[3]) if queryset is None else queryset.model


@cache
def find_field_model(name):
    singular_name = name.removesuffix("s").removesuffix("_id")
    if label := MODEL_LABELS.get(name) or MODEL_LABELS.get(singular_name):
        return apps.get_model(label)
    foreign_keys = (field for model in apps.get_models() for field in model._meta.fields if field.is_relation)
    return next((field.related_model for field in foreign_keys if field.name == singular_name), None)
