from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.messaging.models import MessageTemplate, ReminderRule
from lintel.messaging.selectors.previews import preview_template
from lintel.messaging.selectors.settings import get_template, list_reminder_rules, list_templates
from lintel.messaging.serializers.settings import (
    CreateTemplateSerializer,
    MessageTemplateSerializer,
    PreviewTemplateSerializer,
    ReminderRuleSerializer,
    SetReminderRuleSerializer,
    TemplatePreviewSerializer,
    UpdateTemplateSerializer,
)
from lintel.messaging.services import settings as services
from lintel.portfolios.operations import read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class MessageTemplateViewSet(BaseViewSet[MessageTemplate]):
    # Only the schema reads it: the selectors merge stored rows with unsaved defaults.
    queryset = MessageTemplate.objects.none()
    serializer_class = MessageTemplateSerializer
    pagination_class = None
    filter_backends = []

    @read_operation("listTemplates", Permission.SEND_MESSAGES)
    def list(self, request: MemberRequest) -> Response:
        return Response(self.get_serializer(list_templates(request.membership.portfolio_id), many=True).data)

    @read_operation("getTemplate", Permission.SEND_MESSAGES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(get_template(request.membership.portfolio_id, pk))

    @write_operation(
        "createTemplate",
        Permission.SEND_MESSAGES,
        request=CreateTemplateSerializer,
        responses={201: MessageTemplateSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(CreateTemplateSerializer)
        return self.build_response(services.create_template(request.membership, **body), 201)

    @write_operation("updateTemplate", Permission.SEND_MESSAGES, request=UpdateTemplateSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        template = get_template(request.membership.portfolio_id, pk)
        services.update_template(request.membership, template, **self.validate_body(UpdateTemplateSerializer))
        return self.build_response(template)

    @write_operation("deleteTemplate", Permission.SEND_MESSAGES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        """A built-in template returns to its default text."""
        services.delete_template(request.membership, get_template(request.membership.portfolio_id, pk))
        return Response(status=204)

    @read_operation(
        "previewTemplate",
        Permission.SEND_MESSAGES,
        request=PreviewTemplateSerializer,
        responses=TemplatePreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def get_preview(self, request: MemberRequest) -> Response:
        preview = preview_template(request.membership, **self.validate_body(PreviewTemplateSerializer))
        return Response(TemplatePreviewSerializer(preview).data)


class ReminderRuleViewSet(BaseViewSet[ReminderRule]):
    serializer_class = ReminderRuleSerializer
    pagination_class = None
    filter_backends = []

    @read_operation("listReminderRules", Permission.SEND_MESSAGES)
    def list(self, request: MemberRequest) -> Response:
        rules = list_reminder_rules(request.membership.portfolio_id)
        return Response(self.get_serializer(rules, many=True).data)

    @write_operation(
        "setReminderRule",
        Permission.SEND_MESSAGES,
        request=SetReminderRuleSerializer,
        responses={200: ReminderRuleSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(SetReminderRuleSerializer)
        return self.build_response(services.set_reminder_rule(request.membership, **body))
