import { string, type StringSchema } from 'yup';
import { LIMITS } from '@/src/constants/limits';
import { cleanLine, cleanText, codePointLength } from './text';

/** The message of a failed rule. */
export type TextProblem = 'required' | 'tooLong';

function limited(limit: number, clean: (text: string) => string): StringSchema<string> {
  return string()
    .defined()
    .transform(clean)
    .test(
      'length',
      'tooLong',
      (text) => text.length <= 2 * limit && codePointLength(text) <= limit,
    );
}

/** Each text that the user types, cleaned and then checked. */
export const TEXT_RULES = {
  tabName: limited(LIMITS.tabName, cleanLine).required('required'),
  itemName: limited(LIMITS.itemName, cleanLine).required('required'),
  comment: limited(LIMITS.comment, cleanText),
  symbol: limited(LIMITS.symbol, cleanLine),
};
