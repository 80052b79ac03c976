"""A call that succeeds, for every endpoint. Those that take a membership come from the permission matrix."""

import json
from copy import deepcopy
from dataclasses import replace
from uuid import uuid4

from django.core.serializers.json import DjangoJSONEncoder
from django.utils.module_loading import autodiscover_modules

from lintel.devices.tests.factories import create_device
from lintel.invitations.services import issue_invitation
from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.users.link_codes import CODE_PATTERN
from lintel.users.models import CodePurpose
from lintel.users.services.codes import PHONE_CODE_LENGTH, send_email_code, send_phone_code
from lintel.users.tests.factories import PASSWORD
from tests.fuzz_values import FuzzActor
from tests.permission_matrix import CASES, PUBLIC_ENDPOINTS, USER_ENDPOINTS, Call

autodiscover_modules("tests.permission_cases")

ENDPOINTS = sorted({*CASES, *USER_ENDPOINTS, *PUBLIC_ENDPOINTS})
PHONE = "+447400123456"
ACCOUNT_FIELDS = {"email": "new@example.com", "password": PASSWORD, "new_password": PASSWORD, "phone": PHONE}


def build_account_call(scenario):
    return Call(body={**ACCOUNT_FIELDS, "display_name": "Ana", "device_token": "token"})


def build_email_code_call(user, purpose):
    send_email_code(user, purpose, user.email)
    code = CODE_PATTERN.search(OutgoingMessage.objects.get(recipient_address=user.email).body).group()
    return Call(body={"code": code, "new_password": PASSWORD})


def build_phone_code_call(scenario):
    send_phone_code(scenario.member.user, CodePurpose.VERIFY_PHONE, PHONE)
    return Call(body={"code": OutgoingMessage.objects.get(recipient_address=PHONE).body[:PHONE_CODE_LENGTH]})


def build_invitation_call(scenario):
    member = MembershipFactory(portfolio=scenario.portfolio, user=None)
    return Call(body={"invitation_token": issue_invitation(scenario.owner, member).token})


# For the endpoints that take no membership and need more than `build_account_call` gives.
CALL_BUILDERS = {
    "POST /auth/login": lambda scenario: Call(
        body={"email": scenario.member.user.email, "password": PASSWORD}
    ),
    "POST /auth/password/reset": lambda scenario: build_email_code_call(
        scenario.member.user, CodePurpose.RESET_PASSWORD
    ),
    "POST /auth/email/verify": lambda scenario: build_email_code_call(
        scenario.member.user, CodePurpose.VERIFY_EMAIL
    ),
    "POST /auth/phone/verify": build_phone_code_call,
    "DELETE /auth/sessions/{pk}": lambda scenario: Call(scenario.member.user.session_tokens.get().id),
    "DELETE /memberships/{pk}": lambda scenario: Call(scenario.member.id),
    "POST /portfolios": lambda scenario: Call(body={"name": "Elm", "type": "rental", "base_currency": "EUR"}),
    "POST /notification-preferences": lambda scenario: Call(body={"type": "payments", "channels": []}),
    "POST /invitations/preview": build_invitation_call,
    "POST /invitations/accept": build_invitation_call,
    "POST /devices/{pk}/readings": lambda scenario: Call(create_device(scenario.property).id),
}


def get_endpoint(operation):
    return operation.label.replace("/api/v1", "").replace("{id}", "{pk}")


def get_operation(schema, endpoint):
    method, path = endpoint.split()
    return schema[f"/api/v1{path.replace('{pk}', '{id}')}"][method]


def create_valid_case(operation, scenario):
    """Create the records that `operation` needs. Return a Schemathesis case for it, and who may send it."""
    endpoint = get_endpoint(operation)
    if endpoint in CASES:
        members = (scenario.owner, scenario.tenant, scenario.unit_owner, scenario.vendor)
        member = next(member for member in members if member.role in CASES[endpoint].roles)
        build_call = CASES[endpoint].build_call
    else:
        member, build_call = scenario.tenant, CALL_BUILDERS.get(endpoint, build_account_call)
    actor = FuzzActor(member)
    # A builder can change the scenario's instances, which a rollback does not restore.
    call = build_call(deepcopy(replace(scenario, member=member)))
    case = operation.Case(
        path_parameters={"id": str(call.pk)} if "{id}" in operation.path else {},
        query=serialize_fields(call.query),
        headers={"Idempotency-Key": str(uuid4())},
    )
    if media_types := operation.get_request_payload_content_types():
        case.body, case.media_type = serialize_fields(call.body), media_types[0]
    return case, actor


def serialize_fields(fields):
    return {
        name: value.read() if hasattr(value, "read") else json.loads(json.dumps(value, cls=DjangoJSONEncoder))
        for name, value in (fields or {}).items()
    }


def generate_mutations(valid_case, generated_case):
    """Yield a copy of `valid_case` for each query or body field of `generated_case`, with that one field."""
    parts = {
        name: getattr(valid_case, name)
        for name in ("path_parameters", "headers", "query", "body", "media_type")
    }
    for location in ("query", "body"):
        fields = getattr(generated_case, location)
        for name, value in fields.items() if isinstance(fields, dict) else ():
            yield valid_case.operation.Case(**{**parts, location: {**parts[location], name: value}})
