import type { ReactElement } from 'react';
import { BalancesView } from '../components/BalancesView';
import { useBalances } from '../hooks/useBalances';

export function BalancesScreen(): ReactElement {
  return <BalancesView {...useBalances()} />;
}
