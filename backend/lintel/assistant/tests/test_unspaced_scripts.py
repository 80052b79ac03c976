from datetime import date

import pytest

from lintel.assistant.tests.factories import create_rented_unit, send_question
from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.parser import understand_question
from lintel.assistant.understanding.query import Intent, UnknownName
from lintel.properties.tests.factories import PropertyFactory


def parse_question(owner, language, question):
    return understand_question(question, language, Directory(owner), date(2027, 1, 8))


def create_unit(owner, property_name="Mill Court", label="12", tenant_name="Nadia Karim"):
    property = PropertyFactory(portfolio=owner.portfolio, name=property_name)
    create_rented_unit(property, label, tenant_name)
    return property.units.get()


@pytest.mark.parametrize(
    ("language", "tenant_name", "question"),
    [
        ("zh-hans", "王小明", "王小明欠多少钱"),
        ("zh-hans", "王小明", "小明还欠多少"),
        ("zh-hans", "王小明", "王先生的余额"),
        ("zh-hans", "高金", "查一下高金的余额"),
        ("zh-hans", "张 三", "张三上个月交租了吗"),
        ("ja", "田中 太郎", "田中太郎の残高は"),
        ("ja", "田中太郎", "田中さんの未払いはいくら"),
        ("ja", "山本一郎", "山本の敷金は"),
        ("ja", "林 花子", "林さんの家賃は"),
        ("ja", "佐々木 健", "佐々木様の契約はいつまで"),
        ("ja", "鈴木 さくら", "さくらさんの残高"),
        ("ja", "ジョン・スミス", "ジョンさんの残高"),
        ("en", "王小明", "What does 王小明 owe?"),
    ],
)
def test_person_is_found(owner, language, tenant_name, question):
    unit = create_unit(owner, tenant_name=tenant_name)

    assert parse_question(owner, language, question).member_id == unit.tenant_member_id


@pytest.mark.parametrize(
    ("language", "property_name", "question"),
    [
        ("zh-hans", "阳光花园", "阳光花园的入住率"),
        ("zh-hans", "阳光花园2期", "阳光花园有空房吗"),
        ("zh-hans", "滨江公寓", "滨江上个月的收入"),
        ("zh-hans", "上海大厦", "上海大厦的利润"),
        ("ja", "グリーンハイツ", "グリーンハイツの入居率は"),
        ("ja", "グリーンハイツ", "ｸﾞﾘｰﾝﾊｲﾂの入居率は"),
        ("ja", "メゾン青山", "青山の空室は"),
        ("ja", "さくらマンション", "さくらマンションの先月の収入"),
    ],
)
def test_property_is_found(owner, language, property_name, question):
    unit = create_unit(owner, property_name)

    assert parse_question(owner, language, question).property_id == unit.property_id


@pytest.mark.parametrize(
    ("language", "property_name", "question"),
    [
        ("zh-hans", "滨江公寓", "哪些公寓空置"),
        ("ja", "さくらマンション", "マンションの収入はいくら"),
    ],
)
def test_ordinary_word_does_not_match_property(owner, language, property_name, question):
    create_unit(owner, property_name)

    assert parse_question(owner, language, question).property_id is None


@pytest.mark.parametrize(
    ("language", "tenant_name", "question", "expected_name"),
    [
        ("zh-hans", "王小明", "王小红欠多少钱", "王小红"),
        ("zh-hans", "王小明", "李四的余额是多少", "李四"),
        ("ja", "田中 太郎", "田中花子さんの残高は", "田中花子"),
        ("ja", "林 花子", "小林さんの残高は", "小林"),
    ],
)
def test_other_name_is_reported_as_unknown(owner, language, tenant_name, question, expected_name):
    create_unit(owner, tenant_name=tenant_name)

    assert parse_question(owner, language, question) == UnknownName(expected_name, Intent.BALANCE)


@pytest.mark.parametrize(
    ("language", "question", "expected_text"),
    [
        ("zh-hans", "高金欠多少钱", "高金"),
        ("zh-hans", "王中的押金是多少", "王中"),
        ("zh-hans", "请问张三的房租是多少", "张三"),
        ("zh-hans", "我们的押金是多少", ""),
        ("ja", "金子の残高は", "金子"),
        ("ja", "全員の残高は", ""),
    ],
)
def test_possible_name_of_common_characters_is_reported(owner, language, question, expected_text):
    assert parse_question(owner, language, question).ignored_text == expected_text


def test_answer_starts_with_the_text_that_it_ignores(owner_client):
    reply = send_question(owner_client, "高金欠多少钱", headers={"Accept-Language": "zh-hans"})

    assert reply["body"].startswith("“高金”不适用于这个问题")


def test_shared_surname_offers_both_people(owner):
    create_unit(owner, "Mill Court", tenant_name="田中 太郎")
    create_unit(owner, "Quay House", tenant_name="田中花子")

    assert len(parse_question(owner, "ja", "田中さんの残高は").choices) == 2


@pytest.mark.parametrize(
    ("language", "label", "question"),
    [
        ("zh-hans", "2001", "2001室的租金是多少"),
        ("zh-hans", "3栋502", "谁住在3栋502"),
        ("ja", "12", "12号室の家賃は"),
        ("ja", "101号室", "101号室の家賃は"),
    ],
)
def test_unit_is_found(owner, language, label, question):
    unit = create_unit(owner, label=label)

    assert parse_question(owner, language, question).unit_id == unit.id


def test_month_after_property_is_not_a_unit(owner):
    create_unit(owner, "阳光花园", label="12")

    query = parse_question(owner, "zh-hans", "阳光花园12月的收入")

    assert (query.unit_id, query.start_date) == (None, date(2026, 12, 1))


@pytest.mark.parametrize(
    ("language", "question", "expected_amount"),
    [
        ("zh-hans", "谁欠款超过两千三百五十元", 2350),
        ("zh-hans", "谁欠款超过1.5万", 15_000),
        ("ja", "未払いが12万5千円を超える人", 125_000),
        ("ja", "未払いが100万円を超える人", 1_000_000),
    ],
)
def test_amount_is_parsed_with_han_numerals(owner, language, question, expected_amount):
    assert parse_question(owner, language, question).amount_above == expected_amount


@pytest.mark.parametrize(
    ("language", "question", "expected_date"),
    [
        ("zh-hans", "十一月的收入", date(2026, 11, 1)),
        ("zh-hans", "近半年的收入", date(2026, 7, 9)),
        ("zh-hans", "去年1月的收入", date(2026, 1, 1)),
        ("ja", "去年の3月の収入", date(2026, 3, 1)),
        ("ja", "2026年第2四半期の収入", date(2026, 4, 1)),
    ],
)
def test_period_start_is_parsed(owner, language, question, expected_date):
    assert parse_question(owner, language, question).start_date == expected_date
