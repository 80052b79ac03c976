import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("billing", "0006_update_schedules_in_place"),
        ("documents", "0003_index_search_characters"),
        ("portfolios", "0004_index_member_roles"),
        ("properties", "0004_index_property_figures"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="chargeschedule",
            name="schedule_list",
        ),
        migrations.AlterField(
            model_name="invoice",
            name="property",
            field=models.ForeignKey(
                db_constraint=False,
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                to="properties.property",
            ),
        ),
        migrations.AlterField(
            model_name="payment",
            name="property",
            field=models.ForeignKey(
                db_constraint=False,
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                to="properties.property",
            ),
        ),
        migrations.AddIndex(
            model_name="chargeschedule",
            index=models.Index(fields=["portfolio", "created_at", "id"], name="schedule_list"),
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(
                condition=models.Q(("status", "paid")),
                fields=["portfolio", "expected_date", "id"],
                include=("kind", "currency", "paid_amount"),
                name="invoice_paid_list",
            ),
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(fields=["property", "expected_date", "id"], name="invoice_property_list"),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(fields=["property", "date", "id"], name="payment_property_list"),
        ),
    ]
