from lintel.documents.tests.factories import create_jpeg_file, upload_photo
from tests.permission_matrix import ALL_ROLES, Call, Scope, register_case


@register_case("POST /media", ALL_ROLES, Scope.NONE)
def upload_media(scenario):
    return Call(body={"file": create_jpeg_file()}, format="multipart")


@register_case("GET /media/{pk}", ALL_ROLES, Scope.MEMBER)
def download_media(scenario):
    return Call(upload_photo(scenario.member).id)
