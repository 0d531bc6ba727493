import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { applyAppState, refreshToday } from '../actions/lifecycle';
import { startApp } from '../actions/startup';
import { useActionContext, useAppStore } from './useActionContext';

const MINUTE_MS = 60000;

/** Ticks on each full minute, so today changes at midnight even after a clock change. */
function subscribeToMinutes(clock, listener) {
  let timer;
  const scheduleTick = () => {
    const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      listener();
      scheduleTick();
    }, delayMs);
  };
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Starts the app and keeps the store current with the operating system. */
export function useAppLifecycle() {
  const context = useActionContext();
  const { appState, clock, privacyScreen } = context.services;
  const lockEnabled = useAppStore(state => state.settings?.lockEnabled);

  useEffect(() => {
    startApp(context);
  }, [context]);

  useEffect(
    () => appState.subscribeToChange(state => applyAppState(context, state)),
    [appState, context],
  );

  useEffect(
    () => subscribeToMinutes(clock, () => refreshToday(context)),
    [clock, context],
  );

  useEffect(() => {
    if (lockEnabled !== undefined) {
      privacyScreen.setEnabled(lockEnabled);
    }
  }, [privacyScreen, lockEnabled]);

  useEffect(() => {
    const handleChange = isMotionReduced =>
      context.store.setState({ isMotionReduced });
    AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      handleChange,
    );
    return () => subscription.remove();
  }, [context]);
}
