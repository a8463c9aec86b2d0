import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Copies a text, and says whether it could. */
export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { notices, ports } = useServices();
  return (text) =>
    ports.clipboard.copy(text).then(
      () => notices.tell(t('common.copied')),
      () => notices.tell(t('common.couldNotCopy')),
    );
}
