from tests.permission_matrix import PUBLIC_ENDPOINTS, USER_ENDPOINTS

PUBLIC_ENDPOINTS.update({"GET /health", "GET /health/ready"})
USER_ENDPOINTS.add("GET /reference-data")
