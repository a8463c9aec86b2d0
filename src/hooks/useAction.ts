import { useTranslation } from 'react-i18next';
import type { Patch } from '@/src/domain/book/patch';
import { Refusal } from '@/src/domain/refusal';
import type { Action } from '@/src/services/book';
import { useServices } from './useServices';

/** The words for a write that failed: the rule that forbade it, or "Could not save". */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    t(error instanceof Refusal ? `common.refusal.${error.reason}` : 'common.couldNotSave');
}

type Act = <Args extends unknown[]>(action: Action<Args>, ...args: Args) => Promise<Patch | null>;

/** Runs a user action. If it fails, the user is told and the result is null. */
export function useAction(): Act {
  const { book, notices } = useServices();
  const failureText = useFailureText();
  return (action, ...args) =>
    book.run(action, ...args).catch((error: unknown) => {
      notices.tell(failureText(error));
      return null;
    });
}
