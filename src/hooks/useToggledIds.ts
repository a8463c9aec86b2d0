import { useState } from 'react';

interface ToggledIds {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  clear: () => void;
}

export function useToggledIds(): ToggledIds {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    ids,
    toggle: (id) =>
      setIds((last) => {
        const next = new Set(last);
        return next.delete(id) ? next : next.add(id);
      }),
    clear: () => setIds(new Set()),
  };
}
