"""Pictures of repairs, drawn on an 800 by 600 canvas and returned as JPEG content."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

CANVAS_SIZE = (800, 600)
WATER_COLOR = "#5aa9e6"


@cache
def draw_sink_trap(is_leaking: bool = True) -> bytes:
    image, canvas = _create_canvas("#d9cbb3", "#a98a5f")
    canvas.rounded_rectangle((110, -80, 530, 110), 70, "#aab4bd")
    for color, inset in (("#8e969e", 0), ("#f4f5f6", 5)):
        canvas.rectangle((290 + inset, 110, 350 - inset, 300), color)
        canvas.arc((290 + inset, 205 + inset, 480 - inset, 395 - inset), 0, 180, color, 60 - 2 * inset)
        canvas.arc((420 + inset, 205 + inset, 610 - inset, 395 - inset), 180, 270, color, 60 - 2 * inset)
        canvas.rectangle((514, 205 + inset, 800, 264 - inset), color)
    for box in ((278, 130, 362, 165), (278, 262, 362, 297), (560, 193, 595, 277)):
        canvas.rounded_rectangle(box, 8, "#c9ced3", "#8e969e", 3)
    if is_leaking:
        for top in (405, 460):
            canvas.polygon([(385, top), (373, top + 26), (397, top + 26)], WATER_COLOR)
            canvas.ellipse((372, top + 17, 398, top + 43), WATER_COLOR)
        canvas.ellipse((240, 520, 540, 580), WATER_COLOR)
    return _encode_jpeg(image)


@cache
def draw_wet_floor() -> bytes:
    image, canvas = _create_canvas("#e9ecef", "#c2b8a8", floor_top=380)
    for left in (90, 410):
        canvas.rectangle((left, -10, left + 300, 360), "#6f8f7d", "#55705f", 8)
    for left in (345, 440):
        canvas.rounded_rectangle((left, 70, left + 16, 200), 8, "#dfe3e6")
    for index in range(-2, 4):
        canvas.line((320 + index * 160, 380, 280 + index * 240, 600), "#a79d8d", 4)
    canvas.ellipse((190, 385, 560, 500), WATER_COLOR)
    canvas.ellipse((340, 440, 660, 560), WATER_COLOR)
    canvas.arc((260, 410, 460, 470), 190, 300, "#d6ecfb", 6)
    return _encode_jpeg(image)


@cache
def draw_radiator() -> bytes:
    image, canvas = _create_canvas("#c5d3dd", "#9b7653")
    canvas.line([(640, 400), (700, 400), (700, 500)], "#b87333", 16, "curve")
    canvas.rounded_rectangle((680, 320, 720, 395), 10, "#f1f1f1", "#9aa3ab", 3)
    for left in range(130, 640, 64):
        canvas.rounded_rectangle((left, 110, left + 62, 440), 28, "#fafafa", "#9aa3ab", 4)
    return _encode_jpeg(image)


@cache
def draw_cracked_window() -> bytes:
    image, canvas = _create_canvas("#e6dccb", "#f5f2ec", floor_top=530)
    canvas.rectangle((130, 40, 670, 530), "#a8d4f2", "#ffffff", 26)
    canvas.line((400, 40, 400, 530), "#ffffff", 22)
    for path in (
        [(490, 240), (470, 150), (425, 90)],
        [(580, 260), (640, 180)],
        [(570, 390), (630, 470)],
        [(480, 380), (450, 490)],
        [(460, 300), (415, 320)],
    ):
        canvas.line([(530, 320), *path], "#46627a", 4)
    return _encode_jpeg(image)


def _create_canvas(
    wall_color: str, floor_color: str, floor_top: int = 500
) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", CANVAS_SIZE, wall_color)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, floor_top, *CANVAS_SIZE), floor_color)
    return image, canvas


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Pillow draws without anti-aliasing.
    image.filter(ImageFilter.SMOOTH).save(output, "JPEG", quality=85)
    return output.getvalue()
