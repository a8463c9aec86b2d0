import { useTranslation } from 'react-i18next';
import type { AppIconName } from '@/src/constants/appIcons';
import { changeSettings } from '@/src/domain/actions/settings';
import { useAction } from '@/src/hooks/useAction';
import { useSetting } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';

export function useIconChoice(): [current: AppIconName, choose: (name: AppIconName) => void] {
  const { t } = useTranslation();
  const {
    notices,
    ports: { homeScreen },
  } = useServices();
  const current = useSetting('appIcon');
  const act = useAction();

  async function choose(appIcon: AppIconName): Promise<void> {
    if (appIcon === current) return;
    const agreed =
      !homeScreen.iconChangeClosesApp ||
      (await notices.ask(t('homeScreen.closing', { returnObjects: true })));
    // It is stored first, because the change may close the app.
    if (!agreed || !(await act(changeSettings, { appIcon }))) return;
    await homeScreen.setIcon(appIcon === 'default' ? null : appIcon).catch(() => {
      notices.tell(t('homeScreen.iconFailed'));
      return act(changeSettings, { appIcon: current });
    });
  }

  return [current, choose];
}
