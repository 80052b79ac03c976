from datetime import date

from lintel.regulations.choices import Jurisdiction, RegulationTopic
from lintel.regulations.selectors import find_regulation, load_regulations


def test_record_is_hidden_after_valid_until():
    assert find_regulation("ES", "rent_increase", date(2027, 12, 31)) is not None
    assert find_regulation("ES", "rent_increase", date(2028, 1, 1)) is None


def test_choices_match_records():
    assert {record.jurisdiction for record in load_regulations()} == set(Jurisdiction.values)
    assert {record.topic for record in load_regulations()} == set(RegulationTopic.values)


def test_every_record_has_citation_and_source():
    assert all(record.legal_citation and record.source for record in load_regulations())
