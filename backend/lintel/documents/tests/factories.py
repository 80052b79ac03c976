from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from lintel.documents.services.documents import create_document
from lintel.documents.services.media import upload_media


def create_jpeg_file(size=(40, 30), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "steelblue").save(output, "JPEG", **save_options)
    return SimpleUploadedFile("photo.jpg", output.getvalue(), "image/jpeg")


def upload_photo(member):
    return upload_media(member, create_jpeg_file().read(), "photo.jpg")


def create_upload(member, title="Inventory", file_name="inventory.txt", content=b"One table", **fields):
    return create_document(member, media=upload_media(member, content, file_name), title=title, **fields)
