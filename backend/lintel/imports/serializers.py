from typing import Any

from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.tabular.serializers import (
    ImportFileSerializer,
    ImportJobSerializer,
    ImportPreviewSerializer,
    RowIssueSerializer,
)
from lintel.imports.rows import MAX_NAME_LENGTH
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property


class UnitFileSerializer(ImportFileSerializer):
    property = RecordField(
        Property.objects.all(), required=False, help_text="For rows that name no property."
    )
    property_name = serializers.CharField(
        max_length=MAX_NAME_LENGTH,
        required=False,
        help_text="Instead of `property`. Defaults to the row's address, or else to the portfolio's name.",
    )
    bills_current_month = serializers.BooleanField(
        default=False, help_text="Also bill the rent that was due earlier this month."
    )


class ImportedRecordCountsSerializer(serializers.Serializer[Any]):
    property_count = serializers.IntegerField()
    unit_count = serializers.IntegerField()
    tenant_count = serializers.IntegerField()
    owner_count = serializers.IntegerField()
    lease_count = serializers.IntegerField()


class ImportedTotalSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    rent_total = MoneyOutputField()
    deposit_total = MoneyOutputField()
    arrears_total = MoneyOutputField()
    credit_total = MoneyOutputField()


class ImportedUnitSerializer(serializers.Serializer[Any]):
    property_name = serializers.CharField()
    unit_label = serializers.CharField()
    resident_name = serializers.CharField(allow_null=True)
    currency = serializers.CharField()
    rent = MoneyOutputField(allow_null=True)


class UnitImportPreviewSerializer(ImportPreviewSerializer):
    unit_count = serializers.IntegerField(help_text="The units in the file, including rows with errors.")
    changed_unit_count = serializers.IntegerField()
    new_records = ImportedRecordCountsSerializer()
    totals = ImportedTotalSerializer(many=True)
    first_billing_date = serializers.DateField(allow_null=True)
    warning_count = serializers.IntegerField()
    row_warnings = RowIssueSerializer(many=True)
    sample_units = ImportedUnitSerializer(many=True)


class UnitImportSerializer(ImportJobSerializer):
    new_records = ImportedRecordCountsSerializer()
    error_message = serializers.CharField()
