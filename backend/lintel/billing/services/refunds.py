from datetime import date
from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.account_state import calculate_account_state
from lintel.billing.choices import PaymentMethod
from lintel.billing.models import BillingAccount, Refund
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.locks import lock_account
from lintel.billing.services.notifications import PayerMessage, notify_payers
from lintel.billing.services.postings import DEPOSIT, PREPAYMENT, build_posting
from lintel.billing.services.settlement import settle_accounts
from lintel.billing.services.validation import validate_transfer
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.ledger.services.postings import post_to_ledger
from lintel.portfolios.models import Membership


@transaction.atomic
def record_refund(
    actor: Membership | None,
    *,
    billing_account: BillingAccount,
    amount: Decimal,
    date: date | None = None,
    method: str = PaymentMethod.BANK,
    reference: str = "",
    reason: str = "",
    fx_rate: Decimal | None = None,
    is_deposit: bool = False,
) -> Refund:
    """Refund credit and money on invoices not yet due or, with `is_deposit`, part of the deposit held."""
    account = lock_account(billing_account.id)
    date = date or account.property.get_today()
    validate_transfer(account, amount, date, fx_rate)
    state = calculate_account_state(account)
    limit = account.deposit_amount if is_deposit else state.refundable_amount
    if amount > limit:
        message = _("At most {amount} can be refunded.").format(amount=format_money(limit, account.currency))
        raise InvalidInputError("amount", "not_refundable", message)

    previous_debt, previous_deposit = account.refund_debt, account.deposit_amount
    refund = Refund.objects.create(
        is_deposit=is_deposit,
        amount=amount,
        date=date,
        method=method,
        reference=reference,
        reason=reason,
        recorded_by=actor,
        **account.get_record_columns(),
    )
    account.update_fields(has_refunds=True)
    settle_accounts([account])
    if not is_deposit and (account.refund_debt > previous_debt or account.deposit_amount < previous_deposit):
        message = _("This money is needed for the deposit or for other invoices, so it cannot be refunded.")
        raise InvalidInputError("amount", "not_refundable", message)

    source = RecordReference(RecordType.REFUND, refund.id)
    totals = {DEPOSIT if is_deposit else PREPAYMENT: -amount}
    post_to_ledger(account.portfolio, [build_posting(account, source, date, totals, fx_rate)])
    money = Money(amount, account.currency)
    template = texts.DEPOSIT_REFUNDED if is_deposit else texts.CREDIT_REFUNDED
    record = RecordReference(RecordType.BILLING_ACCOUNT, account.id)
    record_account_activities(
        actor, record.type, [AccountActivity(account, record.id, template, {"amount": money})]
    )
    notify_payers([PayerMessage(account, texts.REFUND_TITLE.bind_parameters(), money, record)])
    return refund
