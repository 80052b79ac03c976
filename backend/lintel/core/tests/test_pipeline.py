import pytest

from lintel.core.pipeline import fetch_pipelined
from lintel.portfolios.models import Portfolio
from lintel.portfolios.tests.factories import PortfolioFactory

pytestmark = pytest.mark.django_db

NAMES = Portfolio.objects.values_list("name")


def test_rows_follow_the_order_of_the_querysets():
    PortfolioFactory(name="Quay")
    PortfolioFactory(name="100% 'Mill'")

    rows = fetch_pipelined([NAMES.filter(name__contains="% 'M"), NAMES.filter(name="Quay")])

    assert rows == [[("100% 'Mill'",)], [("Quay",)]]


def test_empty_queryset_gives_no_rows():
    assert fetch_pipelined([NAMES.none()]) == [[]]
