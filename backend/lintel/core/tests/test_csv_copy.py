import pytest

from lintel.core import csv_copy
from lintel.core.csv_export import format_csv_rows
from lintel.portfolios.models import Portfolio
from lintel.portfolios.tests.factories import PortfolioFactory

pytestmark = pytest.mark.django_db


def copy_names(portfolios):
    return b"".join(csv_copy.copy_csv_batches(portfolios.order_by("id"), [csv_copy.build_text_cell("name")]))


@pytest.mark.parametrize("name", ["=1+1", "+44", "-1", "@A1", " \t=1", "a=1", 'a,"b"\nc', "100%", "房屋"])
def test_text_is_written_as_python_writes_it(name):
    PortfolioFactory(name=name)

    assert copy_names(Portfolio.objects.all()).decode() == format_csv_rows([[name]])


@pytest.mark.parametrize("batch_size", [1, 2, 3, 4])
def test_batches_hold_each_row_once(monkeypatch, batch_size):
    monkeypatch.setattr(csv_copy, "BATCH_SIZE", batch_size)
    for name in "abc":
        PortfolioFactory(name=name)

    assert copy_names(Portfolio.objects.all()) == b"a\r\nb\r\nc\r\n"


def test_empty_queryset_gives_no_rows():
    assert copy_names(Portfolio.objects.none()) == b""
