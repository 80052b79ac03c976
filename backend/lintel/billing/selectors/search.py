from django.db.models import Q, TextField
from django.db.models.functions import Cast
from stdnum import iso11649

from lintel.billing.models import BillingAccount
from lintel.core.search import build_search_condition
from lintel.portfolios.models import Membership

MAX_LISTED_ACCOUNT_COUNT = 500
MAX_NUMBER_LENGTH = 9


def build_account_search_condition(query: str, lookup_prefix: str = "") -> Q:
    """Match accounts by a whole payment reference, or by words of the payer's name and the unit."""
    if iso11649.is_valid(query):
        return Q((f"{lookup_prefix}payment_reference", iso11649.compact(query)))
    return build_search_condition(query, f"{lookup_prefix}search_text")


def build_payer_search_condition(membership: Membership, query: str) -> Q:
    """Match the records of the accounts that `query` finds."""
    accounts = BillingAccount.objects.filter_by_membership(membership)
    accounts = accounts.filter(build_account_search_condition(query))
    # A short list of ids lets PostgreSQL use the account index. With more, a scan soon fills a page.
    account_ids = list(
        accounts.values_list(Cast("id", TextField()), flat=True)[: MAX_LISTED_ACCOUNT_COUNT + 1]
    )
    if len(account_ids) > MAX_LISTED_ACCOUNT_COUNT:
        return Q(billing_account__in=accounts)
    return Q(billing_account__in_ids=account_ids)


def build_numbered_search_condition(membership: Membership, query: str) -> Q:
    """Match invoices or payments by their account or their number."""
    condition = build_payer_search_condition(membership, query)
    if query.isdecimal() and len(query) <= MAX_NUMBER_LENGTH:
        condition |= Q(number=int(query))
    return condition
