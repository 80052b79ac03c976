import { addDirectionMarks } from '@/utils/textDirection'

it('leaves a Latin line unmarked', () => {
  expect(addDirectionMarks('Mill Court · 3B')).toBe('Mill Court · 3B')
})

it('marks each detail of a mixed line with its own direction', () => {
  expect(addDirectionMarks('1A · 60 م²')).toBe('\u200f\u200e1A\u200e · \u200f60 م²')
})
