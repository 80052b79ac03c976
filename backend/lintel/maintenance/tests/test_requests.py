from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from lintel.documents.tests.factories import create_jpeg_file, upload_photo
from lintel.maintenance.services.work_orders import derive_title
from lintel.maintenance.tests.factories import submit_order
from tests.api_client import get_errors, get_result_values


@pytest.fixture
def post_request(tenant_client, unit):
    body = {"unit": unit.id, "category": "plumbing", "description": "The tap drips."}
    return lambda **fields: tenant_client.post("/work-orders", {**body, **fields})


def test_request_starts_as_submitted_with_one_event(post_request):
    order = post_request().json()

    assert order["status"] == "submitted"
    assert [(event["title"], event["actor_name"]) for event in order["timeline"]] == [
        ("Request submitted", "Nadia Karim")
    ]


def test_request_for_common_area_has_no_unit(post_request, unit):
    order = post_request(unit=None, property=unit.property_id).json()

    assert (order["property_name"], order["unit"]) == ("Mill Court", None)


def test_request_needs_unit_or_property(post_request):
    assert get_errors(post_request(unit=None)) == [("unit", "required")]


def test_archived_property_refuses_requests(post_request, owner_client, unit):
    owner_client.post(f"/properties/{unit.property_id}/archive")

    assert get_errors(post_request()) == [(None, "property_archived")]


@pytest.mark.parametrize(
    ("description", "expected_title"),
    [
        ("The tap drips. It began on Monday.", "The tap drips"),
        ("Door of No. 4 sticks.", "Door of No. 4 sticks"),
        ("No heat\nsince Monday", "No heat"),
        ("水龙头漏水。请尽快维修", "水龙头漏水"),
        ("...", "..."),
        ("a" * 100, "a" * 79 + "…"),
    ],
)
def test_derive_title_takes_first_sentence(description, expected_title):
    assert derive_title(description) == expected_title


def test_seventh_photo_is_refused(post_request, tenant):
    photo_ids = [upload_photo(tenant).id for _ in range(7)]

    assert get_errors(post_request(photos=photo_ids)) == [("photos", "too_many_photos")]


def test_refused_request_leaves_its_uploads_usable(post_request, tenant):
    photo_ids = [str(upload_photo(tenant).id) for _ in range(7)]
    post_request(photos=photo_ids)

    assert post_request(photos=photo_ids[:6]).json()["photos"] == photo_ids[:6]


def test_non_image_is_refused_by_name(post_request, tenant_client):
    file = SimpleUploadedFile("lease.pdf", b"%PDF-1.7")
    media_id = tenant_client.post("/media", {"file": file}, format="multipart").json()["id"]

    assert post_request(photos=[media_id]).json()["errors"][0]["detail"] == "lease.pdf is not a photo."


def test_oversized_photo_is_refused(tenant_client):
    file = SimpleUploadedFile("photo.jpg", bytes(25 * 1024 * 1024 + 1))

    response = tenant_client.post("/media", {"file": file}, format="multipart")

    assert get_errors(response) == [("file", "file_too_large")]


def test_photo_reaches_manager_without_gps_data(post_request, tenant_client, owner_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (53, 20, 0)}
    upload = tenant_client.post("/media", {"file": create_jpeg_file(exif=exif)}, format="multipart").json()
    post_request(photos=[upload["id"]])

    content = owner_client.get(f"/media/{upload['id']}").content

    assert dict(Image.open(BytesIO(content)).getexif()) == {}


def test_list_filters_by_status(create_order, owner_client):
    for status in ("submitted", "done", "closed"):
        create_order(status)

    response = owner_client.get("/work-orders?status=submitted&status=done")

    assert get_result_values(response, "status") == ["done", "submitted"]


def test_counts_leave_out_closed_and_rejected_orders(create_order, owner_client):
    for status in ("submitted", "submitted", "done", "closed", "rejected"):
        create_order(status)

    counts = owner_client.get("/work-orders/counts").json()

    assert (counts["active_count"], counts["submitted_count"], counts["done_count"]) == (3, 2, 1)


def test_search_follows_renamed_property(unit, owner_client):
    submit_order(unit, description="Broken boiler")
    submit_order(unit, description="Loose handle")
    owner_client.patch(f"/properties/{unit.property_id}", {"name": "Résidence Verte"})

    response = owner_client.get("/work-orders?search=residence+boiler")

    assert get_result_values(response, "title") == ["Broken boiler"]


def test_search_follows_renamed_vendor(create_order, vendor, owner_client):
    create_order("submitted")
    create_order("approved")
    owner_client.patch(f"/members/{vendor.id}", {"display_name": "Acme Pipes"})

    assert get_result_values(owner_client.get("/work-orders?search=acme"), "status") == ["approved"]


def test_list_query_count_is_constant(create_order, owner_client, django_assert_num_queries):
    for _ in range(3):
        create_order("approved")

    with django_assert_num_queries(3):
        owner_client.get("/work-orders")
