import re
from functools import cache
from io import BytesIO

import pytest
from babel.messages import extract, mofile, pofile
from django.conf import settings
from django.utils.translation import templatize, to_locale

KEYWORDS = {
    **extract.DEFAULT_KEYWORDS,
    "gettext_lazy": None,
    "gettext_noop": None,
    "ngettext_lazy": (1, 2),
    "pgettext_lazy": ((1, "c"), 2),
}
PLACEHOLDER_PATTERN = re.compile(r"\{\w+\}|%\(\w+\)")

pytestmark = pytest.mark.parametrize("language", [code for code, _ in settings.LANGUAGES if code != "en"])


def list_forms(text):
    return [text] if isinstance(text, str) else list(text)


@cache
def extract_source_texts():
    texts = set()
    for path in (settings.BASE_DIR / "lintel").rglob("*"):
        if path.suffix in (".py", ".html") and "tests" not in path.parts:
            source = path.read_text(encoding="utf-8")
            if path.suffix == ".html":
                source = re.sub(r"(?m)^\s+", "", templatize(source))
            texts.update(
                list_forms(text)[0]
                for _, text, _, _ in extract.extract("python", BytesIO(source.encode()), KEYWORDS)
            )
    return texts


def read_translations(language, suffix):
    """Return the translated forms by the English forms."""
    path = settings.LOCALE_PATHS[0] / to_locale(language) / "LC_MESSAGES" / f"django.{suffix}"
    read_catalog = pofile.read_po if suffix == "po" else mofile.read_mo
    messages = read_catalog(BytesIO(path.read_bytes()))
    return {tuple(list_forms(message.id)): list_forms(message.string) for message in messages if message.id}


def test_every_source_text_is_translated(language):
    translated_texts = {
        source[0] for source, forms in read_translations(language, "po").items() if all(forms)
    }

    assert extract_source_texts() - translated_texts == set()


def test_translations_keep_their_placeholders(language):
    for source, forms in read_translations(language, "po").items():
        assert set(PLACEHOLDER_PATTERN.findall(forms[-1])) == set(PLACEHOLDER_PATTERN.findall(source[-1])), (
            source
        )


def test_compiled_catalog_is_current(language):
    assert read_translations(language, "mo") == read_translations(language, "po")


def test_api_error_is_in_the_requested_language(language, owner_client):
    response = owner_client.get("/properties?cursor=x", headers={"Accept-Language": f"{language}-CH"})

    assert [response.json()["errors"][0]["detail"]] == read_translations(language, "po")[
        ("This page link is not valid.",)
    ]
