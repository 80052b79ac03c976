from tests.permission_matrix import PUBLIC_ENDPOINTS, USER_ENDPOINTS

PUBLIC_ENDPOINTS.update({"POST /auth/register", "POST /auth/login"})
USER_ENDPOINTS.update({"GET /auth/me", "POST /auth/logout"})
