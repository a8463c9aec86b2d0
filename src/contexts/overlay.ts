import { createContext } from 'react';

/** Says that a sheet or dialog covers the screens, until the result is called. */
export const OverlayContext = createContext<(() => () => void) | null>(null);
