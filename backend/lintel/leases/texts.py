from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

LEASE_DRAFTED = define_text("lease.drafted", _("{actor} drafted a lease of {unit} for {tenant}"))
LEASE_EDITED = define_text("lease.edited", _("{actor} edited the draft lease of {unit} for {tenant}"))
LEASE_DELETED = define_text("lease.deleted", _("{actor} deleted the draft lease of {unit} for {tenant}"))
LEASE_ACTIVATED = define_text("lease.activated", _("{actor} activated the lease of {unit} for {tenant}"))
RENT_CHANGED = define_text("lease.rent_changed", _("{actor} set the rent of {unit} to {amount} from {date}"))
LEASE_RENEWED = define_text("lease.renewed", _("{actor} renewed the lease of {unit} until {date}"))
LEASE_RENEWED_OPEN_ENDED = define_text(
    "lease.renewed_open_ended", _("{actor} renewed the lease of {unit} with no end date")
)
LEASE_ENDED = define_text("lease.ended", _("{actor} set the move-out from {unit} to {date}"))
LEASE_CANCELLED = define_text("lease.cancelled", _("{actor} cancelled the lease of {unit} for {tenant}"))
DEPOSIT_SETTLED = define_text(
    "lease.deposit_settled", _("{actor} settled the deposit of {unit}, with a refund of {amount}")
)
CLAUSE_SAVED = define_text("clause.saved", _("{actor} saved the lease clause {title}"))
CLAUSE_DELETED = define_text("clause.deleted", _("{actor} deleted the lease clause {title}"))

TENANT_NOTICE_TITLE = define_text("lease.notice_title", _("Your lease"))
EXPIRY_TITLE = define_text("lease.expiry_title", _("Lease ends on {date}"))
