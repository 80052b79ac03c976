from lintel.properties.models import Unit
from lintel.properties.tests.factories import UnitFactory


def test_in_ids_matches_only_listed_keys(db):
    unit = UnitFactory()
    UnitFactory(property=unit.property)

    assert list(Unit.objects.filter(id__in_ids=[unit.id])) == [unit]


def test_in_ids_matches_foreign_keys(db):
    unit = UnitFactory()

    assert list(Unit.objects.filter(property__in_ids={unit.property_id})) == [unit]


def test_in_ids_without_ids_matches_nothing(db):
    UnitFactory()

    assert not Unit.objects.filter(id__in_ids=[]).exists()
