const LEFT_TO_RIGHT_MARK = '\u200e'
const RIGHT_TO_LEFT_MARK = '\u200f'
const RIGHT_TO_LEFT_CHARACTER = /[\u0621-\u064a\u200f]/
// Two marks, since Intl starts a negative Arabic number with one.
const LEFT_TO_RIGHT_PREFIX = LEFT_TO_RIGHT_MARK.repeat(2)
const DETAIL_SEPARATOR = ' · '

/**
 * Makes a line that has right-to-left characters run right to left, with each detail in its own direction.
 * Unmarked, a Latin name sets the direction of the line and of the number that follows it.
 */
export const addDirectionMarks = (text: string): string =>
  RIGHT_TO_LEFT_CHARACTER.test(text) && !text.startsWith(LEFT_TO_RIGHT_PREFIX)
    ? text
        .split(DETAIL_SEPARATOR)
        .map((detail) =>
          RIGHT_TO_LEFT_CHARACTER.test(detail) ? detail : LEFT_TO_RIGHT_MARK + detail + LEFT_TO_RIGHT_MARK,
        )
        .map((detail) => RIGHT_TO_LEFT_MARK + detail)
        .join(DETAIL_SEPARATOR)
    : text

/** Keeps `text` left to right when its only right-to-left characters were inserted into `sourceText`. */
export const keepDirection = (sourceText: string, text: string): string =>
  RIGHT_TO_LEFT_CHARACTER.test(text) && !RIGHT_TO_LEFT_CHARACTER.test(sourceText)
    ? LEFT_TO_RIGHT_PREFIX + text
    : text
