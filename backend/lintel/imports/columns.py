"""The headings and keywords of rent rolls and owner lists, in the app's languages."""

from django.utils.translation import gettext_lazy as _

from lintel.core.tabular.headings import Field, Schema
from lintel.core.tabular.vocabulary import build_vocabulary

PROPERTY = (
    "property, building, immeuble, bâtiment, résidence, propriété, objekt, immobilie, gebäude, "
    "liegenschaft, propiedad, edificio, inmueble, finca, imóvel, propriedade, prédio, condomínio, "
    "immobile, stabile, proprietà, 物业, 楼盘, 小区, 楼栋, 物件, 建物, العقار, المبنى, block, haus, bien"
)
UNIT = (
    "unit, apartment, apt, flat, suite, unité, lot, logement, appartement, appt, einheit, wohnung, "
    "wohneinheit, mieteinheit, wohnungs, whg, unidad, vivienda, apartamento, apto, departamento, unidade, "
    "fração, fracção, unità, unità immobiliare, appartamento, interno, 房号, 房间, 单元, 部屋, 号室, 住戸, "
    "区画, الوحدة, الشقة, room, space, puerta"
)
TENANT = (
    "tenant, tenants, resident, residents, lessee, renter, occupant, locataire, mieter, inquilino, "
    "arrendatario, locatário, conduttore, affittuario, 租户, 租客, 承租人, 入居者, 賃借人, 借主, 契約者, "
    "テナント, المستأجر"
)
OWNER = (
    "owner, owners, unit owner, homeowner, buyer, propriétaire, copropriétaire, eigentümer, propietario, "
    "dueño, proprietário, condómino, 业主, 所有者, 区分所有者, オーナー, المالك"
)
NAME = (
    "name, names, full name, nom, nom complet, nombre, nombre completo, nome, nome completo, nominativo, "
    "姓名, 名称, 氏名, 名, اسم, الاسم"
)
NUMBER = "number, no, num, nr, n, numéro, nummer, label, bezeichnung, 号, 编号, 番号, رقم, ref, id, code"
EMAIL = (
    "email, emails, email address, mail, courriel, adresse e-mail, e-mail-adresse, correo, "
    "correo electrónico, 邮箱, 电子邮件, メール, メールアドレス, البريد الإلكتروني, بريد"
)
PHONE = (
    "mobile, mobile number, mobile phone, cell, cell phone, phone, phones, phone number, telephone, tel, "
    "portable, handy, telefon, telefonnummer, teléfono, móvil, telefone, telemóvel, celular, cellulare, "
    "手机, 手机号, 电话, 联系电话, 電話, 電話番号, الهاتف, هاتف, رقم الهاتف, الجوال, جوال"
)
LEASE = (
    "lease, tenancy, contract, term, bail, miet, vertrags, contrato, contratto, locazione, 合同, 租约, "
    "租期, 契約, العقد, الإيجار"
)
START = (
    "start, start date, begin, from, commencement, commencement date, début, date de début, beginn, "
    "inicio, fecha de inicio, data de início, inizio, data inizio, 开始, 开始日期, 開始, 開始日, بداية, "
    "تاريخ بداية, تاريخ البدء"
)
END = (
    "end, end date, to, expiry, expiry date, expires, expiration, expiration date, exp, fin, date de fin, "
    "ende, fecha de fin, fim, término, data de fim, data de término, fine, data fine, 结束, 结束日期, "
    "到期日, 到期日期, 終了, 終了日, 満了日, نهاية, تاريخ نهاية, تاريخ انتهاء, تاريخ الانتهاء"
)
RENT = (
    "current rent, actual rent, contract rent, lease rent, in-place rent, rent, rental, base rent, loyer, "
    "loyer cc, loyer hc, gesamtmiete, warmmiete, miete, monatsmiete, kaltmiete, nettokaltmiete, alquiler, "
    "renta, arriendo, renda, aluguel, canone, affitto, 租金, 月租, 房租, 賃料, 家賃, الإيجار"
)
AMOUNT = (
    "amount, monthly, per month, month, mo, pcm, charge, held, paid, current, montant, mensuel, betrag, "
    "monatlich, monatliche, importe, mensual, valor, mensal, importo, mensile, 月, 月額, 金额, الشهري, "
    "قيمة, مبلغ"
)
DEPOSIT = (
    "deposit, deposits, security deposit, resident deposit, tenant deposit, bond, dépôt de garantie, "
    "caution, kaution, mietkaution, fianza, depósito, caução, cauzione, deposito cauzionale, 押金, 保证金, "
    "敷金, 保証金, التأمين, التأمين المحفوظ, verwahrte kaution, dépôt détenu"
)
BALANCE = (
    "opening balance, balance, balance due, outstanding balance, arrears, rent arrears, outstanding, owed, "
    "owing, past due, solde, solde initial, impayés, arriérés, saldo, anfangssaldo, rückstand, "
    "mietrückstand, saldo inicial, saldo pendiente, deuda, dívida, saldo devedor, saldo iniziale, "
    "arretrati, 期初余额, 余额, 欠款, 欠费, 期首残高, 残高, 滞納額, 未収金, الرصيد, الرصيد الافتتاحي, "
    "المتأخرات"
)
AREA = (
    "area, size, floor area, unit size, surface, superficie, fläche, wohnfläche, größe, 面积, 建筑面积, "
    "面積, 専有面積, المساحة"
)
SQUARE_METRES = "m2, sqm, qm, mq, square metres, square meters"
SQUARE_FEET = "sq ft, sf, rsf, nrsf, ft2, square feet, square footage"


def _combine_headings(subjects: str, qualifiers: str) -> str:
    """Return each subject with each qualifier, in both word orders."""
    pairs = [(subject, qualifier) for subject in subjects.split(",") for qualifier in qualifiers.split(",")]
    return ",".join(f"{subject} {qualifier},{qualifier} {subject}" for subject, qualifier in pairs)


def _extend_headings(subjects: str, qualifiers: str) -> str:
    return f"{subjects},{_combine_headings(subjects, qualifiers)}"


TEMPLATE_FIELDS = [
    Field("property", _("Property"), _extend_headings(PROPERTY, NAME)),
    Field(
        "address",
        _("Address"),
        "address, street address, property address, adresse, anschrift, straße, dirección, morada, endereço, "
        "indirizzo, 地址, 住所, 所在地, العنوان",
    ),
    Field("unit", _("Unit"), _extend_headings(UNIT, f"{NAME},{NUMBER}"), matches_partially=True),
    Field(
        "floor",
        _("Floor"),
        "floor, level, storey, étage, geschoss, stockwerk, planta, andar, piano, 楼层, 階, 階数, الطابق",
    ),
    Field("area_sqm", _("Area (m²)"), f"{_extend_headings(AREA, SQUARE_METRES)},{SQUARE_METRES}"),
    # Beside "Name", a column headed "Resident" holds a code.
    Field("tenant_name", _("Tenant"), f"{_combine_headings(TENANT, NAME)},{NAME},{TENANT}"),
    Field("tenant_email", _("Tenant e-mail"), f"{_combine_headings(TENANT, EMAIL)},{EMAIL}"),
    Field("tenant_phone", _("Tenant phone"), f"{_combine_headings(TENANT, PHONE)},{PHONE}"),
    Field(
        "lease_start",
        _("Lease start"),
        f"{_combine_headings(LEASE, START)},{START}, move in, move-in date, date d'entrée, entrée, "
        "einzug, decorrenza, 起租日, 起租日期, 入住日期, 入居日",
    ),
    Field(
        "lease_end",
        _("Lease end"),
        f"{_combine_headings(LEASE, END)},{END}, move out, move-out date, date de sortie, auszug",
    ),
    Field("rent", _("Monthly rent"), _extend_headings(RENT, AMOUNT)),
    Field(
        "due_day",
        _("Due day"),
        "due day, rent due day, payment day, jour d'échéance, fälligkeitstag, zahltag, día de pago, "
        "día de vencimiento, dia de vencimento, giorno di scadenza, 交租日, 支払日, يوم الاستحقاق",
    ),
    Field("deposit", _("Deposit held"), _extend_headings(DEPOSIT, AMOUNT)),
    Field("opening_balance", _("Opening balance"), _extend_headings(BALANCE, AMOUNT)),
    Field("owner_name", _("Unit owner"), _extend_headings(OWNER, NAME)),
    Field("owner_email", _("Owner e-mail"), _combine_headings(OWNER, EMAIL)),
    Field("owner_phone", _("Owner phone"), _combine_headings(OWNER, PHONE)),
    Field(
        "ownership_share",
        _("Ownership share"),
        "ownership share, share, ownership, unit entitlement, tantièmes, millièmes, quote-part, "
        "miteigentumsanteil, mea, coeficiente, permilagem, fração ideal, quota-parte, millesimi, "
        "产权份额, 持分, حصة الملكية",
    ),
]
OTHER_FIELDS = [
    Field("area_sqft", _("Area (sq ft)"), _extend_headings(SQUARE_FEET, f"{AREA}, unit, net, rentable")),
    Field("given_name", _("First name"), _extend_headings("first name, given name, prénom, vorname", TENANT)),
    Field(
        "family_name",
        _("Last name"),
        _extend_headings(
            "last name, surname, nachname, apellido, apellidos, apelido, sobrenome, cognome", TENANT
        ),
    ),
    Field(
        "role", _("Tenant or owner"), "role, contact type, rolle, rol, papel, ruolo, 角色, 身份, 役割, الصفة"
    ),
    Field(
        "status",
        _("Occupancy"),
        "status, occupancy, occupied, occ, occupancy status, unit status, lease status, statut, état, "
        "estado, situação, stato, 状态, 状況, 現況, الحالة",
    ),
    Field(
        "currency",
        _("Currency"),
        "currency, devise, währung, moneda, moeda, valuta, 币种, 货币, 通貨, العملة",
    ),
]

UNIT_SCHEMA = Schema(
    [*TEMPLATE_FIELDS, *OTHER_FIELDS],
    key_fields=frozenset({"unit"}),
    excluded_words="type, mix, count, per, price, rent, total, notes, typ, art, tipo, 类型, タイプ, نوع",
)

PROPERTY_WORDS = build_vocabulary(PROPERTY)
NAME_WORDS = build_vocabulary(NAME)
TENANT_WORDS = build_vocabulary(TENANT, "مستأجر")
OWNER_WORDS = build_vocabulary(OWNER, "مالك")
VACANT_WORDS = build_vocabulary(
    "vacant, empty, void, available, unoccupied, unlet, model, down, libre, vide, leer, leerstand, vacante",
    "vacío, desocupado, disponible, vago, devoluto, livre, sfitto, libero, 空置, 空房, 空室, 空き, شاغر, "
    "شاغرة",
)
OCCUPIED_WORDS = build_vocabulary(
    "occupied, occ, let, leased, rented, current, notice, ntv, mtm, yes, y, occupé, loué, vermietet, "
    "ocupado, alquilado, arrendado, alugado, occupato, affittato, locato, 已出租, 在租, 入居中, 賃貸中, "
    "مؤجر, مؤجرة"
)
OPEN_ENDED_WORDS = build_vocabulary(
    "mtm, m2m, month to month, monthly, open, open-ended, ongoing, periodic, rolling, indefinite, "
    "indéterminée",
    "unbefristet, indefinido, indeterminado, indeterminato, 长期, 不定期, 定めなし, غير محدد",
)
GROUND_FLOOR_WORDS = build_vocabulary(
    "g, gf, ground, ground floor, rdc, eg, erdgeschoss, bajo, pb, r/c, térreo, pt, terra, الأرضي"
)
SUMMARY_WORDS = build_vocabulary(
    "summary, récapitulatif, zusammenfassung, resumen, resumo, riepilogo, 汇总, 集計, ملخص"
)
