from lintel.notifications.tests.factories import create_notification
from tests.permission_matrix import ALL_ROLES, USER_ENDPOINTS, Call, Scope, register_case

USER_ENDPOINTS.update({"GET /notification-preferences", "POST /notification-preferences"})


@register_case("GET /notifications", ALL_ROLES, Scope.MEMBER)
def list_notifications(scenario):
    return Call(marker=create_notification(scenario.member).id)


@register_case("POST /notifications/{pk}/read", ALL_ROLES, Scope.MEMBER)
def mark_notification_read(scenario):
    return Call(create_notification(scenario.member).id)


@register_case("GET /notifications/unread-count", ALL_ROLES, Scope.NONE)
@register_case("POST /notifications/read", ALL_ROLES, Scope.NONE)
def use_own_inbox(scenario):
    return Call()
