import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FaultBoundary } from '@/src/components/common';
import { OverlayHost } from '@/src/components/layout';
import { LockGate } from '@/src/features/lock';
import { useServices } from '@/src/hooks/useServices';
import { Navigator } from './Navigator';
import { UnopenedData } from './UnopenedData';

/** What shows once start-up has ended, well or not. */
export function Started(): ReactElement {
  const status = useStore(useServices().book.state, (state) => state.status);
  return (
    <FaultBoundary>
      <LockGate>
        <OverlayHost>
          {status === 'ready' ? <Navigator /> : <UnopenedData newer={status === 'newer'} />}
        </OverlayHost>
      </LockGate>
    </FaultBoundary>
  );
}
