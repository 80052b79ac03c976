from tests.permission_matrix import PUBLIC_ENDPOINTS, USER_ENDPOINTS

PUBLIC_ENDPOINTS.update(
    {
        "POST /auth/register",
        "POST /auth/login",
        "POST /auth/code",
        "POST /auth/password/forgot",
        "POST /auth/password/reset",
        "POST /auth/email/verify",
    }
)
USER_ENDPOINTS.update(
    {
        "GET /auth/me",
        "PATCH /auth/me",
        "POST /auth/logout",
        "POST /auth/password/check",
        "POST /auth/password/change",
        "POST /auth/email",
        "POST /auth/email/resend",
        "POST /auth/phone",
        "DELETE /auth/phone",
        "POST /auth/phone/verify",
        "POST /auth/push-token",
        "GET /auth/sessions",
        "DELETE /auth/sessions/{pk}",
    }
)
