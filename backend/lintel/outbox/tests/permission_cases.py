from tests.permission_matrix import PUBLIC_ENDPOINTS

PUBLIC_ENDPOINTS.add("GET /channels")
