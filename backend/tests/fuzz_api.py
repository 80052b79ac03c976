"""Schemathesis over every operation, on the newest stored data. Run it with `npm run test:fuzz`."""

import os
from random import Random

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection
from django.test import override_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from lintel.portfolios.models import Membership
from lintel.portfolios.tests.factories import MembershipFactory
from tests.fuzz_calls import ENDPOINTS, create_valid_case, generate_mutations, get_operation
from tests.fuzz_values import EXAMPLE_COUNT, SEED, FuzzActor, apply_real_values, choose_actor
from tests.permission_matrix import create_scenario
from tests.scratch_database import RELEASES, use_stored_data
from tests.transactions import roll_back_changes

# Generating an example costs more than sending it, so each is sent with several choices of real values.
VARIANT_COUNT = int(os.environ.get("FUZZ_VARIANTS", "2"))
CHECKS = [not_a_server_error, response_schema_conformance, status_code_conformance]

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "suppress-health-check": ["all"],
        "generation": {"mode": "all", "max-examples": EXAMPLE_COUNT, "no-shrink": True, "database": "none"},
        "phases": {"coverage": {"enabled": False}},
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = get_wsgi_application()

pytestmark = pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")


@pytest.fixture(scope="module")
def actors_by_role(django_db_blocker):
    # Each request runs inside a transaction of the test, whose connection must stay open.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    with (
        django_db_blocker.unblock(),
        use_stored_data(RELEASES[-1]),
        override_settings(
            ALLOWED_HOSTS=["localhost"],
            SMS_BACKEND="lintel_dev.fake_backends.FakeSmsBackend",
            PUSH_BACKEND="lintel_dev.fake_backends.FakePushBackend",
        ),
    ):
        members = Membership.objects.filter_active().exclude(user=None).order_by("id")
        yield {
            role: [FuzzActor(member) for member in members.filter(role=role)] for role in ("owner", "tenant")
        }


@pytest.fixture(scope="module")
def scenario(actors_by_role):
    return create_scenario(MembershipFactory(role="owner"))


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_valid_call_succeeds_and_conforms_to_schema(endpoint, scenario):
    with roll_back_changes():
        response = send_and_validate(*create_valid_case(get_operation(schema, endpoint), scenario))

    assert response.status_code < 300, response.text


@schema.parametrize()
def test_generated_call_conforms_to_schema(case, actors_by_role, scenario):
    random = Random(f"{SEED} {case.operation.label} {case.path_parameters} {case.query} {case.body!a}")
    for actors in actors_by_role.values():
        send_with_stored_records(case, actors, random)
    send_field_by_field(case, scenario, random)


def send_with_stored_records(case, actors, random):
    omitted_fields, required_fields = set(), set()
    for _ in range(VARIANT_COUNT):
        actor = choose_actor(actors, case.path, random)
        variant = apply_real_values(case, actor, random, omitted_fields - required_fields)
        response = send_and_validate(variant, actor)
        if response.status_code == 403 and actor.membership.role == "tenant":
            return
        # The next variant leaves out the refused fields, to reach the code behind the validation.
        for error in response.json()["errors"] if response.status_code == 400 else []:
            fields = required_fields if error["code"] == "required" else omitted_fields
            fields.add(str(error["attr"]).split(".")[0])


def send_field_by_field(case, scenario, random):
    """Send each generated field in an otherwise valid call, so that no other field's error hides it."""
    if not case.query and not isinstance(case.body, dict):
        return
    with roll_back_changes():
        valid_case, actor = create_valid_case(case.operation, scenario)
        for mutation in generate_mutations(valid_case, apply_real_values(case, actor, random)):
            send_and_validate(mutation, actor)


def send_and_validate(case, actor):
    """Send `case`, and keep the records and the session as they were for the next request."""
    with roll_back_changes():
        response = case.call(headers=actor.build_headers(case))
        connection.check_constraints()
    case.validate_response(response, checks=CHECKS)
    return response
