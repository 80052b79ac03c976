import type { DocumentRow } from '@/services/generated/api.schemas'

export type DocumentScope = { propertyId?: string; unitId?: string }

/** Splits on the commas of Latin, Arabic and CJK keyboards. */
export const parseTags = (text: string): string[] =>
  text
    .split(/[,،，、]/)
    .map((tag) => tag.trim())
    .filter(Boolean)

export const isImageDocument = ({ content_type }: DocumentRow): boolean =>
  ['image/jpeg', 'image/png'].includes(content_type)
