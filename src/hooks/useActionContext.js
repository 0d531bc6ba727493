import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { isPaid } from '../domain/tierLimits';

export const ActionContext = createContext(null);

/** Returns the first argument of every action: { services, store, ... }. */
export function useActionContext() {
  return useContext(ActionContext);
}

export function useAppStore(selector) {
  return useStore(useActionContext().store, selector);
}

export function useSetting(name) {
  return useAppStore(state => state.settings[name]);
}

export function useToday() {
  return useAppStore(state => state.today);
}

export function useIsPaid() {
  return isPaid(useSetting('entitlement'));
}
