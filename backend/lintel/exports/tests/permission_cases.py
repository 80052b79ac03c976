from tests.permission_matrix import OWNER, Call, Scope, register_case


@register_case("POST /exports", OWNER, Scope.NONE_UNLIMITED)
def create_export_link(scenario):
    return Call()
