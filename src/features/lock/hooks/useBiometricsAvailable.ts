import { useEffect, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';

/** Null until it is known. It is asked again on each return, as from the system's settings. */
export function useBiometricsAvailable(): boolean | null {
  const { biometrics, lifecycle } = useServices().ports;
  const [available, setAvailable] = useState<boolean | null>(null);
  useEffect(() => {
    const ask = (): void =>
      void biometrics.isAvailable().then(setAvailable, () => setAvailable(false));
    ask();
    return lifecycle.onChange((phase) => phase === 'active' && ask());
  }, [biometrics, lifecycle]);
  return available;
}
