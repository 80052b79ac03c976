from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

PLAN_CREATED = define_text("payment_plan.created", _("{actor} created a payment plan for {unit}"))
PLAN_UPDATED = define_text("payment_plan.updated", _("{actor} changed the payment plan of {unit}"))
SALE_CONFIRMED = define_text("payment_plan.confirmed", _("{actor} marked {unit} as sold"))
SALE_CANCELLED = define_text("payment_plan.cancelled", _("{actor} cancelled the sale of {unit}"))
HANDED_OVER = define_text("payment_plan.handed_over", _("{actor} handed over {unit}"))

PLAN_CREATED_TITLE = define_text("payment_plan.created_title", _("Your payment plan is ready"))
PLAN_UPDATED_TITLE = define_text("payment_plan.updated_title", _("Your payment plan has changed"))
SALE_CONFIRMED_TITLE = define_text("payment_plan.confirmed_title", _("Your purchase is confirmed"))
SALE_CANCELLED_TITLE = define_text("payment_plan.cancelled_title", _("Your purchase was cancelled"))
HANDED_OVER_TITLE = define_text("payment_plan.handed_over_title", _("You are now the owner"))
UNIT_DETAIL = define_text("payment_plan.unit_detail", "{unit}")

MILESTONE_CREATED = define_text("milestone.created", _("{actor} added the milestone {name} to {property}"))
MILESTONE_UPDATED = define_text("milestone.updated", _("{actor} changed the milestone {name} of {property}"))
MILESTONE_COMPLETED = define_text(
    "milestone.completed", _("{actor} completed the milestone {name} of {property}")
)
MILESTONE_DELETED = define_text("milestone.deleted", _("{actor} deleted the milestone {name} of {property}"))

TEMPLATE_CREATED = define_text("plan_template.created", _("{actor} saved the plan template {name}"))
TEMPLATE_DELETED = define_text("plan_template.deleted", _("{actor} deleted the plan template {name}"))
