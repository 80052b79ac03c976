const LEFT_TO_RIGHT_MARK = '\u200e'
const RIGHT_TO_LEFT_MARK = '\u200f'
const RIGHT_TO_LEFT_CHARACTER = /[\u0621-\u064a\u200f]/
const DETAIL_SEPARATOR = ' · '

/**
 * Makes a line that has right-to-left characters run right to left, with each detail in its own direction.
 * Unmarked, a Latin name sets the direction of the line and of the number that follows it.
 */
export const addDirectionMarks = (text: string): string =>
  RIGHT_TO_LEFT_CHARACTER.test(text)
    ? text
        .split(DETAIL_SEPARATOR)
        .map((detail) =>
          RIGHT_TO_LEFT_CHARACTER.test(detail) ? detail : LEFT_TO_RIGHT_MARK + detail + LEFT_TO_RIGHT_MARK,
        )
        .map((detail) => RIGHT_TO_LEFT_MARK + detail)
        .join(DETAIL_SEPARATOR)
    : text
