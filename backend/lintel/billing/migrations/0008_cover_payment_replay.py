import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("billing", "0007_index_paid_invoices_and_property_lists"),
        ("documents", "0005_index_short_words"),
        ("portfolios", "0004_index_member_roles"),
        ("properties", "0004_index_property_figures"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="allocation",
            name="one_allocation_per_invoice",
        ),
        migrations.AlterField(
            model_name="payment",
            name="billing_account",
            field=models.ForeignKey(
                db_index=False, on_delete=django.db.models.deletion.PROTECT, to="billing.billingaccount"
            ),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(
                fields=["billing_account"],
                include=("id", "date", "amount", "kind", "invoice", "reversal_date"),
                name="payment_replay",
            ),
        ),
        migrations.AddConstraint(
            model_name="allocation",
            constraint=models.UniqueConstraint(
                fields=("payment", "invoice"),
                include=("id", "amount", "tax_amount", "late_fee_amount"),
                name="one_allocation_per_invoice",
            ),
        ),
    ]
