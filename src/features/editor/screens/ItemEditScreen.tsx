import type { ReactElement } from 'react';
import type { RouteProps } from '@/src/contexts/routes';
import { ItemEditor } from '../components/ItemEditor';
import { useRound } from '../hooks/useRound';

export function ItemEditScreen({ route }: RouteProps<'ItemEdit'>): ReactElement {
  const round = useRound(route.params);
  return <ItemEditor key={round.item?.id} round={round} />;
}
