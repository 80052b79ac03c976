from copy import deepcopy
from dataclasses import replace
from urllib.parse import urlencode
from uuid import uuid4

import pytest
from django.utils.module_loading import autodiscover_modules
from rest_framework.schemas.generators import EndpointEnumerator

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import create_limited_member
from tests.api_client import LintelClient, create_api_client
from tests.permission_matrix import CASES, PUBLIC_ENDPOINTS, TEAM, USER_ENDPOINTS, Scope, create_scenario
from tests.transactions import roll_back_changes

autodiscover_modules("tests.permission_cases")

TARGETS_BY_SCOPE = {
    Scope.UNIT: ["own", "other_unit", "other_property", "other_portfolio"],
    Scope.PROPERTY: ["own", "other_property", "other_portfolio"],
    Scope.PORTFOLIO: ["own", "other_portfolio"],
    Scope.ALL_PROPERTIES: ["own", "other_portfolio"],
    Scope.MEMBER: ["own", "other_unit", "other_portfolio"],
    Scope.NONE: ["own"],
    Scope.NONE_UNLIMITED: ["own"],
}


def create_actors(scenario):
    team = [
        MembershipFactory(portfolio=scenario.portfolio, role=role) for role in ("manager", "staff", "coowner")
    ]
    limited_manager = create_limited_member(scenario.property, "manager")
    return [scenario.owner, *team, limited_manager, scenario.tenant, scenario.unit_owner, scenario.vendor]


def is_permitted(case, actor, target):
    if actor.role not in case.roles or target == "other_portfolio":
        return False
    if actor.is_property_limited and (
        target == "other_property" or case.scope in (Scope.ALL_PROPERTIES, Scope.NONE_UNLIMITED)
    ):
        return False
    return target == "own" or (actor.role in TEAM and case.scope != Scope.MEMBER)


def send_call(client, endpoint, call):
    method, path = endpoint.split()
    for value in (call.body or {}).values():
        if hasattr(value, "seek"):
            value.seek(0)
    url = f"{path.format(pk=call.pk, **call.path_parameters)}?{urlencode(call.query or {}, doseq=True)}"
    if method == "GET":
        return client.get(url)
    return getattr(client, method.lower())(url, call.body, format=call.format)


def get_outcome(response, call):
    content = b"".join(response)
    if response.status_code == 403:
        return "denied"
    if response.status_code >= 300:
        return f"{response.status_code} {content}"
    return "permitted" if call.marker is None or str(call.marker).encode() in content else "denied"


def test_every_endpoint_has_a_permission_case():
    endpoints = {
        f"{method} {path.removeprefix('/api/v1')}"
        for path, method, _ in EndpointEnumerator().get_api_endpoints()
    }

    assert endpoints == {*CASES, *USER_ENDPOINTS, *PUBLIC_ENDPOINTS}


def test_every_private_endpoint_requires_a_token():
    status_codes = {}
    for endpoint in [*CASES, *USER_ENDPOINTS]:
        method, path = endpoint.split()
        segments = [str(uuid4()) if segment.startswith("{") else segment for segment in path.split("/")]
        status_codes[endpoint] = LintelClient().generic(method, "/".join(segments)).status_code

    assert status_codes == dict.fromkeys(status_codes, 401)


@pytest.fixture(scope="module")
def stored_scenarios(django_db_setup, django_db_blocker):
    """The scenario of each target, created once. Each test runs in a savepoint of this transaction."""
    with django_db_blocker.unblock(), roll_back_changes():
        own_scenario = create_scenario(MembershipFactory(role="owner"))
        yield {
            "own": own_scenario,
            "other_unit": create_scenario(own_scenario.owner, own_scenario.property),
            "other_property": create_scenario(own_scenario.owner),
            "other_portfolio": create_scenario(MembershipFactory(role="owner")),
        }


@pytest.fixture(scope="module")
def clients(stored_scenarios):
    return {actor: create_api_client(actor) for actor in create_actors(stored_scenarios["own"])}


@pytest.fixture
def scenarios(db, stored_scenarios):
    # A case can change the instances, which a rollback does not restore.
    return deepcopy(stored_scenarios)


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@pytest.mark.parametrize("endpoint", sorted(CASES))
def test_endpoint_permits_exactly_its_declared_members(endpoint, scenarios, clients):
    case = CASES[endpoint]
    outcomes, expected_outcomes = {}, {}

    for target in TARGETS_BY_SCOPE[case.scope]:
        call = case.build_call(scenarios[target])
        # A role that is refused its own records need not be tried on those of others.
        for actor in [actor for actor in clients if target == "own" or actor.role in case.roles]:
            if case.scope == Scope.MEMBER and target == "own":
                call = case.build_call(replace(scenarios["own"], member=actor))
            key = (target, f"limited {actor.role}" if actor.is_property_limited else actor.role)
            with roll_back_changes():
                outcomes[key] = get_outcome(send_call(clients[actor], endpoint, call), call)
            expected_outcomes[key] = "permitted" if is_permitted(case, actor, target) else "denied"

    assert outcomes == expected_outcomes
