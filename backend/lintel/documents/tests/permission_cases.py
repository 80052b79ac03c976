from lintel.documents.services.media import store_media
from lintel.documents.services.share_links import create_share_link
from lintel.documents.tests.factories import create_jpeg_file, create_upload, upload_photo
from tests.permission_matrix import ALL_ROLES, MANAGERS, TEAM, TENANT, Call, Scope, register_case


@register_case("POST /media", ALL_ROLES, Scope.NONE)
def upload_media(scenario):
    return Call(body={"file": create_jpeg_file()}, format="multipart")


@register_case("GET /media/{pk}", ALL_ROLES, Scope.MEMBER)
def download_media(scenario):
    return Call(upload_photo(scenario.member).id)


def create_shared_document(scenario):
    return create_upload(scenario.owner, unit=scenario.unit, is_visible_to_payer=True)


@register_case("GET /documents", TEAM | TENANT)
@register_case("GET /documents/{pk}", TEAM | TENANT)
def read_document(scenario):
    document = create_shared_document(scenario)
    return Call(document.id, marker=document.id)


@register_case("GET /documents/{pk}/file", TEAM | TENANT)
@register_case("PATCH /documents/{pk}", MANAGERS)
@register_case("DELETE /documents/{pk}", MANAGERS)
@register_case("POST /share-links", MANAGERS | TENANT)
def use_document(scenario):
    document = create_shared_document(scenario)
    return Call(document.id, {"title": "Floor plan", "document": document.id})


@register_case("POST /documents", MANAGERS)
def create_document(scenario):
    audience = scenario.property.get_audience("view_leases", scenario.tenant.id)
    media = store_media(b"One table", "inventory.txt", "text/plain", audience, scenario.owner)
    return Call(body={"media": media.id, "title": "Inventory", "unit": scenario.unit.id})


@register_case("GET /share-links", MANAGERS | TENANT)
def list_share_links(scenario):
    return Call(marker=create_share_link(scenario.tenant, create_shared_document(scenario)).id)


@register_case("DELETE /share-links/{pk}", MANAGERS | TENANT)
def revoke_share_link(scenario):
    return Call(create_share_link(scenario.tenant, create_shared_document(scenario)).id)
