import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

interface LeaveGuard {
  /** Resolves to true if there is nothing to lose, or the user agrees to lose it. */
  mayDiscard: () => Promise<boolean>;
  /** Goes back without asking. */
  leave: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useTranslation();
  const { notices } = useServices();
  const navigation = useNavigation();
  const released = useRef(false);

  async function mayDiscard(): Promise<boolean> {
    if (!unsaved) return true;
    return notices.ask({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
  }

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  function leave(): void {
    released.current = true;
    navigation.goBack();
  }

  return { mayDiscard, leave };
}
