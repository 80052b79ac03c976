from lintel.core.tests.files import build_upload
from lintel.imports.models import UnitImport
from lintel.imports.serializers import ImportedRecordCountsSerializer
from tests.permission_matrix import MANAGERS, Call, Scope, register_case


@register_case("POST /unit-imports", MANAGERS, Scope.PROPERTY)
@register_case("POST /unit-imports/preview", MANAGERS, Scope.PROPERTY)
def upload_units(scenario):
    return Call(
        body={"file": build_upload("Unit,Floor\nZ9,9"), "property": scenario.property.id}, format="multipart"
    )


@register_case("GET /unit-imports/{pk}", MANAGERS, Scope.MEMBER)
def get_import(scenario):
    counts = dict.fromkeys(ImportedRecordCountsSerializer().fields, 0)
    return Call(
        UnitImport.objects.create(
            portfolio=scenario.portfolio, created_by=scenario.member, total_count=0, new_records=counts
        ).id
    )


@register_case("GET /unit-imports/template.xlsx", MANAGERS, Scope.NONE)
def download_template(scenario):
    return Call()
