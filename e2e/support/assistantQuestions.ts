import { LANGUAGE, LOCALE } from './locale'

const ENGLISH_QUESTIONS = {
  overdue: 'Which units are overdue?',
  occupancy: 'What is the occupancy?',
  followUp: 'And only in Mill Court?',
  payers: 'Who has paid this month?',
  summary: 'Summarise this month',
  report: 'How is Mill Court doing?',
  forecast: 'What can we expect in the next six months?',
  benchmark: 'Benchmark Mill Court',
  rentLevel: 'Am I charging enough?',
  regulation: 'What is the maximum deposit in Germany?',
  unknownName: 'How much does Zebulon owe?',
  missingProperty: 'I need a property report',
  sales: 'How are sales going?',
  ranking: 'Which property is the most profitable?',
}

const TRANSLATED_QUESTIONS: Record<string, Partial<typeof ENGLISH_QUESTIONS>> = {
  de: {
    overdue: 'Welche Einheiten sind im Rückstand?',
    occupancy: 'Wie hoch ist die Belegung?',
    followUp: 'Und nur in Mill Court?',
    payers: 'Wer hat diesen Monat bezahlt?',
    summary: 'Diesen Monat zusammenfassen',
    report: 'Wie läuft Mill Court?',
    forecast: 'Was können wir in den nächsten sechs Monaten erwarten?',
    benchmark: 'Mietvergleich für Mill Court',
    rentLevel: 'Wie stehen meine Mieten im Vergleich?',
    regulation: 'Wie hoch darf die Kaution in Deutschland sein?',
    unknownName: 'Wie viel schuldet Zebulon?',
    missingProperty: 'Ich brauche einen Objektbericht',
    sales: 'Wie viel haben die Käufer gezahlt?',
    ranking: 'Welches Objekt ist am profitabelsten?',
  },
  ar: {
    overdue: 'ما الوحدات المتأخرة في السداد؟',
    occupancy: 'ما نسبة الإشغال؟',
    followUp: 'وفي Mill Court فقط؟',
    payers: 'من دفع هذا الشهر؟',
    summary: 'لخص هذا الشهر',
    report: 'كيف أداء Mill Court؟',
    forecast: 'ما الدخل المتوقع في الأشهر الستة القادمة؟',
    benchmark: 'قارن إيجارات Mill Court بالسوق',
    rentLevel: 'قارن إيجاراتي بالسوق',
    regulation: 'ما الحد الأقصى للتأمين في ألمانيا؟',
    unknownName: 'كم المستحق على Zebulon؟',
    missingProperty: 'أريد تقرير أداء العقار',
    sales: 'كم دفع المشترون؟',
    ranking: 'ما العقار الأكثر ربحا؟',
  },
  es: { summary: 'Resumen de este mes' },
  fr: { summary: 'Résumé de ce mois' },
  it: { summary: 'Riepilogo di questo mese' },
  pt: { summary: 'Resumo deste mês' },
  'zh-hans': { summary: '总结本月情况' },
  ja: { summary: '今月の状況をまとめて' },
}

/** Each question in the run's language, or in English when it has no translation. */
export const QUESTIONS = { ...ENGLISH_QUESTIONS, ...TRANSLATED_QUESTIONS[LANGUAGE] }

export const getQuestionLocale = (text: string): string =>
  Object.values(ENGLISH_QUESTIONS).includes(text) ? 'en-GB' : LOCALE
