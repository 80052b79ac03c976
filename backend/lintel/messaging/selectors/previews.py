from collections import defaultdict
from dataclasses import dataclass

from django.utils import translation
from django.utils.translation import gettext as _

from lintel.billing.models.payment_reports import PaymentReport, PaymentReportStatus
from lintel.core.formatting import get_active_language
from lintel.messaging.choices import AudienceType, MessageChannel, SkipReason
from lintel.messaging.models import Announcement
from lintel.messaging.rendering import MessageText, TemplateValues
from lintel.messaging.selectors.audiences import PAYER_PATH, find_audience_members, load_unit_values
from lintel.messaging.selectors.recipients import Recipient, build_message_text, load_recipients
from lintel.outbox.sms import count_sms_segments
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Unit

MAX_WARNING_NAME_COUNT = 50


@dataclass(frozen=True)
class TemplatePreview:
    recipient_name: str
    subject: str
    body: str
    missing_variables: list[str]
    sms_segment_count: int


@dataclass(frozen=True)
class RecipientWarning:
    code: str
    description: str
    channel: str | None
    recipient_count: int
    names: list[str]


@dataclass(frozen=True)
class AnnouncementPreview:
    recipient_count: int
    reachable_count: int
    sms_recipient_count: int
    sms_segment_count: int
    warnings: list[RecipientWarning]
    sample: TemplatePreview | None


def preview_template(viewer: Membership, *, unit: Unit, body: str, subject: str = "") -> TemplatePreview:
    """Render the texts for the tenant of `unit`, or else for its owner."""
    member = unit.tenant_member or unit.owner_member
    values = load_unit_values(unit, member)
    values.is_billing_redacted = not viewer.has_permission(Permission.VIEW_BILLING)
    language = member.get_language() if member else viewer.portfolio.language
    return _render_preview(MessageText(subject, body, "", get_active_language()), values, language)


def preview_announcement(viewer: Membership, announcement: Announcement) -> AnnouncementPreview:
    text = build_message_text(announcement)
    recipients = load_recipients(
        announcement, find_audience_members(announcement).values_list("id", flat=True)
    )
    unreachable_names = []
    names_by_variable = defaultdict(list)
    names_by_reason: dict[tuple[str, SkipReason], list[str]] = defaultdict(list)
    segment_counts = []
    for recipient in recipients:
        values = recipient.values
        values.is_billing_redacted = not viewer.has_permission(Permission.VIEW_BILLING)
        reachable_channels = []
        for channel in announcement.channels:
            if reason := recipient.find_skip_reason(channel):
                names_by_reason[channel, reason].append(values.name)
            else:
                reachable_channels.append(channel)
        if not reachable_channels:
            unreachable_names.append(values.name)
        if MessageChannel.SMS in reachable_channels:
            segment_counts.append(_count_segments(text, recipient))
        for variable in text.list_missing_variables(values):
            names_by_variable[variable].append(values.name)

    warnings = []
    if unreachable_names:
        warnings.append(_build_warning("unreachable", _("Will not get this message"), unreachable_names))
    if announcement.audience == AudienceType.ARREARS and (names := _list_reporter_names(viewer, recipients)):
        warnings.append(
            _build_warning("payment_reported", _("Reported a payment that is not confirmed yet"), names)
        )
    for variable, names in names_by_variable.items():
        description = _("{variable} will be blank").format(variable="{{" + variable + "}}")
        warnings.append(_build_warning("blank_variable", description, names))
    for (channel, reason), names in names_by_reason.items():
        warnings.append(_build_warning(reason.value, str(reason.label), names, channel))

    first_recipient = recipients[0] if recipients else None
    return AnnouncementPreview(
        recipient_count=len(recipients),
        reachable_count=len(recipients) - len(unreachable_names),
        sms_recipient_count=len(segment_counts),
        sms_segment_count=sum(segment_counts),
        warnings=warnings,
        sample=_render_preview(text, first_recipient.values, first_recipient.member.get_language())
        if first_recipient
        else None,
    )


def _build_warning(
    code: str, description: str, names: list[str], channel: str | None = None
) -> RecipientWarning:
    return RecipientWarning(code, description, channel, len(names), names[:MAX_WARNING_NAME_COUNT])


def _list_reporter_names(viewer: Membership, recipients: list[Recipient]) -> list[str]:
    reports = PaymentReport.objects.filter_by_membership(viewer).filter(status=PaymentReportStatus.PENDING)
    payer_ids = set(reports.values_list(PAYER_PATH, flat=True))
    return [recipient.values.name for recipient in recipients if recipient.member.id in payer_ids]


def _count_segments(text: MessageText, recipient: Recipient) -> int:
    with translation.override(recipient.member.get_language()):
        return count_sms_segments(text.render_sms(recipient.values))


def _render_preview(text: MessageText, values: TemplateValues, language: str) -> TemplatePreview:
    with translation.override(language):
        return TemplatePreview(
            recipient_name=values.name,
            subject=text.render_subject(values),
            body=text.render_body(values),
            missing_variables=text.list_missing_variables(values),
            sms_segment_count=count_sms_segments(text.render_sms(values)),
        )
