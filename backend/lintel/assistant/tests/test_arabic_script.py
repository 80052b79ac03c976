from datetime import date

import pytest

from lintel.assistant.tests.factories import create_rented_unit
from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.parser import understand_question
from lintel.properties.tests.factories import PropertyFactory


def parse_question(owner, question):
    return understand_question(question, "ar", Directory(owner), date(2027, 1, 8))


def create_unit(owner, label="12", tenant_name="سلمى حداد"):
    property = PropertyFactory(portfolio=owner.portfolio, name="برج النخيل")
    create_rented_unit(property, label, tenant_name)
    return property.units.get()


@pytest.mark.parametrize(
    ("tenant_name", "question"),
    [("سلمى حداد", "ما آخر دفعة لسلمى؟"), ("Nadia Karim", "ما آخر دفعة لـNadia؟")],
)
def test_person_is_found_after_attached_preposition(owner, tenant_name, question):
    unit = create_unit(owner, tenant_name=tenant_name)

    assert parse_question(owner, question).member_id == unit.tenant_member_id


def test_property_is_found_after_attached_preposition(owner):
    unit = create_unit(owner)

    assert parse_question(owner, "ما نسبة الإشغال ببرج النخيل؟").property_id == unit.property_id


def test_name_that_starts_with_prefix_is_not_split(owner):
    unit = create_unit(owner, tenant_name="بشهر")

    assert parse_question(owner, "ما رصيد بشهر؟").member_id == unit.tenant_member_id


@pytest.mark.parametrize("label", ["23", "٢٣"])
def test_unit_is_found_by_arabic_indic_digits(owner, label):
    unit = create_unit(owner, label)

    assert parse_question(owner, "من يسكن في الشقة ٢٣؟").unit_id == unit.id


def test_amount_is_parsed_with_arabic_thousands_separator(owner):
    assert parse_question(owner, "من عليه أكثر من ٢٬٣٤٦؟").amount_above == 2346


def test_dual_form_is_parsed_as_period(owner):
    assert parse_question(owner, "الإيرادات في آخر شهرين").start_date == date(2026, 11, 9)
