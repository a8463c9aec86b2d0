import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { waitingForOtherTab } from '../stand-ins/databaseFile';
import { useWindowDimensions } from 'react-native';
import { Panel } from './Panel';
import './stage.css';

/** Narrower than this, the window is taken for a phone or tablet, and holds only the app. */
const WIDE = 1100;

export function Stage({ children }: { children: ReactNode }): ReactElement {
  const wide = useWindowDimensions().width >= WIDE;
  const waiting = useStore(waitingForOtherTab);
  return (
    <div className={wide ? 'stage wide' : 'stage'}>
      <div className="phone">
        {waiting ? (
          <p role="status">Aridaka is open in another tab. Close that one to use it here.</p>
        ) : (
          children
        )}
      </div>
      {wide && <Panel />}
    </div>
  );
}
