from lintel.documents.templatetags.document_filters import isolate_text


def test_isolate_text_sets_direction_per_line():
    assert (
        isolate_text("دبي" + "\nOasis Bank.") == '<bdi dir="rtl">دبي</bdi>\n<bdi dir="ltr">Oasis Bank.</bdi>'
    )
