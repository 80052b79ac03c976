from io import BytesIO

from django.utils.translation import gettext as _
from PIL import Image, ImageOps, UnidentifiedImageError

from lintel.core.errors import InvalidInputError

MAX_PIXEL_COUNT = 52_000_000
JPEG_QUALITY = 88


def sanitize_image(content: bytes) -> tuple[bytes, str] | None:
    """Re-encode an image upright and without metadata such as GPS coordinates.

    Return its content and content type, or None when `content` is not a JPEG, PNG or WebP image.
    """
    size_error = InvalidInputError(
        "file", "image_too_large", _("This picture is too large. Choose a smaller one.")
    )
    try:
        source = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        # A small file can decode to gigabytes, so the size is checked before decoding.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise size_error
        image = ImageOps.exif_transpose(source)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("file", "invalid_image", _("This picture is damaged.")) from error

    image.info = {key: image.info[key] for key in ("icc_profile", "transparency") if key in image.info}
    output = BytesIO()
    if source.format == "PNG":
        image.save(output, "PNG")
        return output.getvalue(), "image/png"
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue(), "image/jpeg"
