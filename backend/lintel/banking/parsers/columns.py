"""The headings and keywords of bank exports, in the app's languages."""

from django.utils.translation import gettext_lazy as _

from lintel.core.tabular.headings import Field, Schema
from lintel.core.tabular.vocabulary import build_vocabulary

# A heading that partially matches several fields takes the first: "Debit amount" is a debit.
FIELDS = [
    Field(
        "date",
        _("Date"),
        "booking date, posting date, posted date, post date, date posted, completed date, entry date, "
        "date de comptabilisation, date comptable, buchungstag, buchungsdatum, buchung, fecha contable, "
        "data contabile, data de lançamento, 记账日期, 入账日期, date, transaction date, created, "
        "date d'opération, date op, datum, fecha, fecha de operación, f. operación, data, "
        "data do movimento, data mov, data operazione, 交易日期, 交易时间, 交易日, 日期, 取引日, 日付, "
        "年月日, 取扱日, 勘定日, التاريخ, تاريخ العملية, تاريخ المعاملة, تاريخ, value date, "
        "date de valeur, wertstellung, valutadatum, fecha valor, f. valor, data valor, data valuta",
        matches_partially=True,
    ),
    Field(
        "direction",
        _("In or out"),
        "debit/credit, credit/debit, dr/cr, in/out, cr/dr, debit or credit, credit debit indicator, "
        "debit credit indicator, direction, sens, soll/haben, soll/haben-kennzeichen, cargo/abono, "
        "débito/crédito, dare/avere, segno, 收/支, 收支类型, 借贷标志, 借贷, 入出金区分, 入払区分, مدين/دائن",
    ),
    Field(
        "balance",
        _("Balance"),
        "balance, running balance, running bal, solde, saldo, kontostand, 余额, 残高, الرصيد, رصيد",
        matches_partially=True,
    ),
    Field(
        "credit",
        _("Money in"),
        "credit, credits, credit amount, money in, amount in, in, incoming, paid in, deposit, deposits, "
        "inflow, receipts, amount received, recette, recettes, haben, gutschrift, eingang, einnahme, "
        "einnahmen, abono, abonos, haber, ingreso, ingresos, depósito, depósitos, crédito, créditos, "
        "entrada, entradas, entrate, accrediti, accredito, avere, 收入, 贷方, 存入, 转入金额, 入金, 預入, "
        "預り, 預かり, 預け入れ, دائن, الدائن, إيداع, الإيداعات",
        matches_partially=True,
    ),
    Field(
        "debit",
        _("Money out"),
        "debit, debits, debit amount, money out, amount out, out, outgoing, payments, paid out, "
        "withdrawal, withdrawals, outflow, dépense, dépenses, soll, belastung, ausgang, ausgabe, ausgaben, "
        "cargo, cargos, debe, gastos, retiro, retiros, débito, débitos, saída, saídas, uscite, addebiti, "
        "addebito, dare, 支出, 借方, 支取, 转出金额, 出金, 引出, 引き出し, 支払金額, 支払い金額, お支払, "
        "مدين, المدين, سحب, السحوبات",
        matches_partially=True,
    ),
    Field(
        "amount",
        _("Amount"),
        "amount, transaction amount, net amount, gross, value, montant, betrag, umsatz, buchungsbetrag, "
        "importe, monto, cantidad, valor, montante, importância, quantia, importo, 交易金额, 金额, 发生额, "
        "收入/支出金额, 金額, 入出金, 入出金額, 入出金金額, المبلغ, مبلغ, القيمة",
        matches_partially=True,
    ),
    Field(
        "currency",
        _("Currency"),
        "currency, currency code, account currency, ccy, devise, monnaie, währung, moneda, divisa, moeda, "
        "币种, 币别, 货币, 通貨, العملة, valuta",
    ),
    Field(
        "counterparty",
        _("Payer or payee"),
        "payer, payer name, counterparty, counterparty name, partner name, payee, name, sender, merchant, "
        "merchant name, tiers, contrepartie, émetteur, bénéficiaire, nom, auftraggeber/empfänger, "
        "auftraggeber, auftraggeber/begünstigter, begünstigter/auftraggeber, "
        "begünstigter/zahlungspflichtiger, name zahlungsbeteiligter, zahlungspflichtiger, "
        "zahlungsempfänger, empfänger, ordenante, remitente, beneficiario, nombre, pagador, favorecido, "
        "nome, ordinante, controparte, 对方户名, 对方名称, 交易对方, 付款人, 振込依頼人名, 依頼人名, "
        "取引先, الاسم, المستفيد, اسم المحول",
    ),
    Field(
        "description",
        _("Description"),
        "description, desc, reason, note, comments, reference, ref, details, memo, narrative, narration, "
        "particulars, remarks, notes, text, message, purpose, remittance, libellé, motif, communication, "
        "détail, verwendungszweck, vwz, buchungstext, beschreibung, referenz, zahlungsreferenz, "
        "mitteilung, avisierungstext, concepto, descripción, referencia, detalle, observaciones, "
        "descrição, descritivo, histórico, lançamento, descrizione, causale, dettagli, 摘要, 附言, 备注, "
        "用途, 内容, 入出金内容, 入出金先内容, メモ, 備考, الوصف, البيان, التفاصيل, المرجع",
        matches_partially=True,
        is_repeatable=True,
    ),
    Field(
        "transaction_id",
        _("Transaction number"),
        "transaction id, unique id, fitid, identifiant de transaction, transaktions-id, transaktionscode, "
        "id de transacción, id da transação, identificador, id transazione, 交易流水号, 流水号, 取引番号, "
        "رقم العملية",
    ),
    Field(
        "status",
        _("Status"),
        "status, state, statut, état, estado, situação, stato, 交易状态, 状态, 状態, الحالة",
    ),
]

STATEMENT_SCHEMA = Schema(
    FIELDS,
    key_fields=frozenset({"amount", "credit", "debit"}),
    excluded_words="original, foreign, local, fee, fees, tax, vat, rate, card, account, type, code, id, "
    "limit, indicator, origine, carte, compte, ursprünglicher, konto, "
    "tarjeta, cuenta, tipo, cartão, conta, "
    "carta, 账号, 户名, 口座",
)

CREDIT_WORDS = build_vocabulary(
    "c, cr, crdt, credit, in, income, deposit, h, haben, gutschrift, abono, ingreso, haber, crédito, entrada",
    "avere, entrata, accredito, bij, 收入, 收, 贷, 入金, دائن, إيداع",
)
DEBIT_WORDS = build_vocabulary(
    "d, dr, db, dbit, debit, out, expense, withdrawal, s, soll, belastung, lastschrift, cargo, gasto, debe",
    "débito, saída, dare, uscita, addebito, af, debet, 支出, 支, 借, 出金, 支払, مدين, سحب",
)
UNBOOKED_WORDS = build_vocabulary(
    "pending, declined, failed, reverted, cancelled, canceled, en attente, annulé, refusé, vorgemerkt",
    "ausstehend, abgelehnt, pendiente, rechazado, cancelado, pendente, in sospeso, non contabilizzato",
    "交易关闭, 交易失败, 处理中, 保留中, معلق, مرفوض",
)
BALANCE_WORDS = build_vocabulary(
    "opening balance, closing balance, beginning balance, ending balance, balance brought forward",
    "balance carried forward, solde initial, solde final, ancien solde, nouveau solde, anfangssaldo, "
    "endsaldo",
    "kontostand, alter kontostand, neuer kontostand, saldo, saldo anterior, saldo inicial, saldo final, "
    "saldo do dia",
    "saldo iniziale, saldo finale, 期初余额, 期末余额, 繰越, 繰越残高, الرصيد الافتتاحي, الرصيد الختامي",
)
