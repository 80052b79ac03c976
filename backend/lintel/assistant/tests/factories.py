from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory


def create_rented_unit(property, label, tenant_name, **fields):
    tenant = MembershipFactory(portfolio=property.portfolio, display_name=tenant_name, user=None)
    return UnitFactory(property=property, label=label, tenant_member=tenant, **fields)


def send_question(client, text, **options):
    response = client.post("/assistant/messages", {"text": text}, **options)
    assert response.status_code == 201, response.content
    return response.json()


def get_record_ids(reply):
    return [record["id"] for record in reply["records"]]
