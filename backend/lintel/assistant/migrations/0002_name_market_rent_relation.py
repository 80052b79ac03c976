import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("assistant", "0001_initial"),
        ("properties", "0004_index_property_figures"),
    ]

    operations = [
        migrations.AlterField(
            model_name="marketrent",
            name="property",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="market_rent",
                to="properties.property",
            ),
        ),
    ]
