import { useStore } from 'zustand';
import type { LockState } from '@/src/domain/lock/machine';
import { useServices } from './useServices';

export function useLockState(): LockState {
  return useStore(useServices().lock.state);
}
