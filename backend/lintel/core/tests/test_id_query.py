import pytest

from lintel.core.id_query import IdQuery
from lintel.portfolios.models import Portfolio
from lintel.portfolios.tests.factories import PortfolioFactory

pytestmark = pytest.mark.django_db

NAMES = IdQuery(Portfolio.objects.exclude(name="100% sold").values_list("name"), "id")


def test_each_call_uses_its_own_ids():
    quay, mill = PortfolioFactory(name="Quay"), PortfolioFactory(name="Mill")

    assert NAMES.fetch_rows([quay.id]) == [("Quay",)]
    assert NAMES.fetch_rows([mill.id]) == [("Mill",)]


def test_filters_of_the_queryset_apply():
    assert NAMES.fetch_rows([PortfolioFactory(name="100% sold").id]) == []


def test_empty_id_list_gives_no_rows():
    PortfolioFactory()

    assert NAMES.fetch_rows([]) == []
