import pytest


def list_warnings(client, unit, jurisdiction, currency="EUR", kind="residential", **terms):
    client.patch(
        f"/properties/{unit.property_id}", {"jurisdiction": jurisdiction, "currency": currency, "kind": kind}
    )
    return client.post("/leases/regulation-warnings", {"unit": unit.id, "rent": "2000", **terms}).json()


def build_fee(value, grace_days=5, type="flat", **fields):
    return {"late_fee_rule": {"grace_days": grace_days, "type": type, "value": value, **fields}}


@pytest.mark.parametrize(
    ("jurisdiction", "currency", "terms", "expected_codes"),
    [
        ("DE", "EUR", {"deposit": "6000"}, []),
        ("DE", "EUR", {"deposit": "6000.01"}, ["deposit_too_high"]),
        ("DE", "EUR", {"deposit": "2001", "frequency": "quarterly"}, ["deposit_too_high"]),
        ("DE", "EUR", {"deposit": "9000", "kind": "commercial"}, []),
        ("DE", "EUR", build_fee("1"), ["late_fee_not_allowed"]),
        ("DE", "EUR", build_fee("0"), []),
        ("GB-ENG", "GBP", {"deposit": "2307.70"}, ["deposit_too_high"]),
        ("GB-ENG", "GBP", {"rent": "5200", "deposit": "7200"}, []),
        ("GB-ENG", "GBP", build_fee("20"), ["late_fee_interest_only", "grace_period_too_short"]),
        ("US-NY", "USD", build_fee("50"), []),
        ("US-NY", "USD", build_fee("5", type="percent"), ["late_fee_too_high"]),
        ("US-NY", "USD", build_fee("75", cap_percent="2"), []),
        ("US-NY", "USD", build_fee("50", grace_days=4), ["grace_period_too_short"]),
        ("US-TX", "USD", {"deposit": "90000", **build_fee("12", type="percent")}, []),
        ("US-CA", "USD", build_fee("900"), []),
        ("", "EUR", {"deposit": "90000"}, []),
    ],
)
def test_warnings_follow_recorded_limits(owner_client, unit, jurisdiction, currency, terms, expected_codes):
    warnings = list_warnings(owner_client, unit, jurisdiction, currency, **terms)

    assert [warning["code"] for warning in warnings] == expected_codes


def test_warning_gives_limit_and_citation(owner_client, unit):
    [warning] = list_warnings(owner_client, unit, "GB-ENG", "GBP", deposit="4000")

    assert "£2,307.69" in warning["message"]
    assert warning["legal_citation"].startswith("Tenant Fees Act 2019")
