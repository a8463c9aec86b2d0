import { createStore } from 'zustand/vanilla';

/** What the address and the panel can command. The first value of each is its default. */
export const SWITCHES = {
  billing: ['success', 'cancel', 'error', 'owned', 'pending', 'refunded', 'unreachable'],
  biometrics: ['pass', 'fail', 'cancel', 'missing', 'denied', 'lockout'],
  ads: ['placeholder', 'none', 'shipped'],
  storage: ['disk', 'memory', 'failing', 'damaged', 'newer'],
  vault: ['ok', 'unreadable'],
  sample: ['none', 'usual', 'heavy', 'tenfold', 'wide', 'deep', 'extreme'],
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type Switches = { [Name in SwitchName]: (typeof SWITCHES)[Name][number] };

function readAddress(): Switches {
  const query = new URLSearchParams(location.search);
  return Object.fromEntries(
    Object.entries(SWITCHES).map(([name, values]) => [
      name,
      values.find((value) => value === query.get(name)) ?? values[0],
    ]),
  ) as Switches;
}

/** A stand-in reads this at each call, so that the panel takes effect at once. */
export const switches = createStore(readAddress);

export function setSwitch(name: SwitchName, value: string): void {
  const address = new URL(location.href);
  address.searchParams.set(name, value);
  history.replaceState(null, '', address);
  // These two are read at launch.
  if (name === 'storage' || name === 'sample') location.reload();
  else switches.setState(readAddress());
}
