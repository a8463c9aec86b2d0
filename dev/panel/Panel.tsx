import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { widgetSnapshot } from '../stand-ins/homeScreen';
import { setSwitch, switches, SWITCHES, type SwitchName } from '../switches';

/** Commands the stand-ins. */
export function Panel(): ReactElement {
  const current = useStore(switches);
  const { lines, emptyText } = useStore(widgetSnapshot);
  return (
    <aside className="panel">
      <h2>Stand-ins</h2>
      {(Object.keys(SWITCHES) as SwitchName[]).map((name) => (
        <label key={name}>
          {name}
          <select value={current[name]} onChange={({ target }) => setSwitch(name, target.value)}>
            {SWITCHES[name].map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <small>
        A sample fills only an empty database. To try one beside your data, set storage to memory.
      </small>
      <h2>Widget</h2>
      <pre>{lines.map(({ name, figure }) => `${name}: ${figure}`).join('\n') || emptyText}</pre>
    </aside>
  );
}
