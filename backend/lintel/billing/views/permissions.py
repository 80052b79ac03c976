from lintel.portfolios.roles import Permission

READ_PERMISSIONS = (Permission.VIEW_BILLING, Permission.VIEW_OWN_ACCOUNT)
SEND_PERMISSIONS = (Permission.MANAGE_BILLING, Permission.RECORD_PAYMENTS)
