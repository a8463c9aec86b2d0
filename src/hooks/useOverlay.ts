import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { OverlayContext } from '@/src/contexts/overlay';
import { useServices } from './useServices';

/** For a sheet or dialog: hides the screens from screen readers, and takes the Back button. */
export function useOverlay(onBack: () => void): void {
  const {
    notices,
    ports: { surface },
  } = useServices();
  const cover = use(OverlayContext);
  const back = useEffectEvent(onBack);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => notices.dismiss(), [notices]);
  useEffect(() => cover?.(), [cover]);
  useEffect(() => surface.onBack(() => back()), [surface]);
}
