from tests.permission_matrix import PUBLIC_ENDPOINTS, USER_ENDPOINTS

PUBLIC_ENDPOINTS.add("GET /health")
USER_ENDPOINTS.add("GET /reference-data")
