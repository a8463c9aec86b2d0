import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { APP_ICONS, type AppIconName } from '@/src/constants/appIcons';

/** The app's icon. */
export function Logo({
  size,
  name = 'default',
}: {
  size: number;
  name?: AppIconName;
}): ReactElement {
  return (
    <Image
      aria-hidden
      source={APP_ICONS[name]}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
