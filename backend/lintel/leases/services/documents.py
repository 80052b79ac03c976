"""The agreement, renewal and move-out statement of a lease. They are written in the tenant's language."""

from typing import Any, NamedTuple

from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from stdnum import iso11649

from lintel.documents.models import Document, DocumentKind, build_pdf_name
from lintel.documents.services.generated import store_generated_document
from lintel.leases.models import Lease


class LeaseTemplate(NamedTuple):
    path: str
    title_format: StrOrPromise


class LeaseDocument(NamedTuple):
    title: str
    file_name: str
    html: str


AGREEMENT = LeaseTemplate("leases/agreement.html", _("Lease, {tenant}"))
RENEWAL = LeaseTemplate("leases/renewal.html", _("Lease renewal, {tenant}"))
STATEMENT = LeaseTemplate("leases/statement.html", _("Move-out statement, {tenant}"))


def render_agreement(lease: Lease) -> LeaseDocument:
    """Return the agreement as it was issued or, if none was, as the lease stands."""
    if document := lease.document:
        return LeaseDocument(document.title, document.get_file_name(), document.html)
    return _render_template(lease, AGREEMENT, {})


def store_agreement(lease: Lease) -> Document:
    return store_lease_document(lease, AGREEMENT)


def store_lease_document(lease: Lease, template: LeaseTemplate, **context: Any) -> Document:
    document = _render_template(lease, template, context)
    kind, audience = DocumentKind.LEASE, lease.get_audience()
    if template is STATEMENT and lease.billing_account:
        kind, audience = DocumentKind.STATEMENT, lease.billing_account.get_audience()
    return store_generated_document(
        kind=kind,
        title=document.title,
        html=document.html,
        audience=audience,
        unit=lease.unit,
        record=lease.get_reference(),
    )


def _render_template(lease: Lease, template: LeaseTemplate, context: dict[str, Any]) -> LeaseDocument:
    tenant, account = lease.tenant_member, lease.billing_account
    shared_context = {
        "lease": lease,
        "currency": lease.currency,
        "issuer_name": lease.portfolio.name,
        "landlord_name": lease.landlord_name or lease.portfolio.name,
        "tenant_names": [tenant.display_name, *lease.other_tenant_names],
        "issue_date": lease.property.get_today(),
        "payment_reference": iso11649.format(account.payment_reference) if account else "",
    }
    with translation.override(tenant.get_language()):
        title = str(template.title_format).format(tenant=tenant.display_name)
        html = render_to_string(template.path, {**shared_context, **context})
    return LeaseDocument(title, build_pdf_name(title), html)
