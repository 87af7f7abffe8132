import { useStore } from 'zustand';
import { useServices } from '../context/DependencyContext';
import type { StoreState } from '../store/Store';

export function useStoreState<Value>(
  selectValue: (state: StoreState) => Value
): Value {
  return useStore(useServices().store.state, selectValue);
}
