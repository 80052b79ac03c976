from tests.permission_matrix import USER_ENDPOINTS

USER_ENDPOINTS.add("GET /jurisdictions")
