from django.urls import path

from lintel.assistant.views import AssistantViewSet, PropertyAnalysisViewSet
from lintel.core.views import create_router

router = create_router()
router.register("properties", PropertyAnalysisViewSet, "property-analysis")
urlpatterns = [
    path(
        "assistant/messages",
        AssistantViewSet.as_view({"get": "list", "post": "create", "delete": "clear_messages"}),
    ),
    path("assistant/messages/<uuid:pk>/records", AssistantViewSet.as_view({"get": "list_records"})),
    path("assistant/suggestions", AssistantViewSet.as_view({"get": "get_suggestions"})),
    *router.urls,
]
