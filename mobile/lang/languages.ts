import * as pluralRules from 'make-plural'

import { ar } from '@/lang/ar'
import { de } from '@/lang/de'
import { en } from '@/lang/en'
import { es } from '@/lang/es'
import { fr } from '@/lang/fr'
import { it } from '@/lang/it'
import { ja } from '@/lang/ja'
import { pt } from '@/lang/pt'
import { zh } from '@/lang/zh'
import type { Language } from '@/services/generated/api.schemas'

interface LanguageDefinition {
  /** The language's name in that language. */
  name: string
  translations: object
  getPluralCategory: (count: number) => string
  /** The default is a Latin comma and a space. */
  listSeparator?: string
}

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  en: { name: 'English', translations: en, getPluralCategory: pluralRules.en },
  de: { name: 'Deutsch', translations: de, getPluralCategory: pluralRules.de },
  es: { name: 'Español', translations: es, getPluralCategory: pluralRules.es },
  fr: { name: 'Français', translations: fr, getPluralCategory: pluralRules.fr },
  it: { name: 'Italiano', translations: it, getPluralCategory: pluralRules.it },
  pt: { name: 'Português', translations: pt, getPluralCategory: pluralRules.pt },
  ar: { name: 'العربية', translations: ar, getPluralCategory: pluralRules.ar, listSeparator: '، ' },
  'zh-hans': { name: '简体中文', translations: zh, getPluralCategory: pluralRules.zh, listSeparator: '、' },
  ja: { name: '日本語', translations: ja, getPluralCategory: pluralRules.ja, listSeparator: '、' },
}
