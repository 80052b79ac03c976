import { t } from '@/lang/i18n'
import { keepDirection } from '@/utils/textDirection'

export const VARIABLES = ['name', 'unit', 'due_amount', 'due_date'] as const

const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g

/** Returns an unknown `name` as the user typed it. */
export const getVariableLabel = (name: string): string => {
  const variable = VARIABLES.find((candidate) => candidate === name)
  return variable ? t(`messages.variables.${variable}`) : name
}

/** Prepares a template for reading: "Dear {{name}}" becomes "Dear [Name]". */
export const labelVariables = (text: string): string =>
  keepDirection(
    text,
    text.replace(PLACEHOLDER_PATTERN, (_, name: string) => `[${getVariableLabel(name.trim())}]`),
  )
