from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from lintel.documents.tests.factories import create_jpeg_file
from tests.api_client import get_errors


def upload_file(client, file):
    return client.post("/media", {"file": file}, format="multipart")


def upload_and_download(client, file):
    return client.get(f"/media/{upload_file(client, file).json()['id']}")


def test_upload_removes_gps_data(owner_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    response = upload_and_download(owner_client, create_jpeg_file(exif=exif))

    assert dict(Image.open(BytesIO(response.content)).getexif()) == {}


def test_upload_applies_exif_orientation(owner_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_and_download(owner_client, create_jpeg_file((40, 30), exif=exif))

    assert Image.open(BytesIO(response.content)).size == (30, 40)


def test_upload_refuses_truncated_image(owner_client):
    content = create_jpeg_file((800, 600)).read()

    response = upload_file(owner_client, SimpleUploadedFile("photo.jpg", content[: len(content) // 2]))

    assert get_errors(response) == [("file", "invalid_image")]


def test_upload_refuses_image_with_too_many_pixels(owner_client):
    output = BytesIO()
    Image.new("1", (9000, 9000)).save(output, "PNG")

    response = upload_file(owner_client, SimpleUploadedFile("plan.png", output.getvalue()))

    assert get_errors(response) == [("file", "image_too_large")]


def test_download_serves_html_as_attachment(owner_client):
    response = upload_and_download(owner_client, SimpleUploadedFile("page.html", b"<script></script>"))

    assert response["Content-Disposition"] == 'attachment; filename="page.html"'
