import { useCallback, useEffect, useState } from 'react';
import { readDeviceState } from '../services/deviceState';

const POLL_INTERVAL_MS = 300;

/** Polls the stand-ins in the iframe. phoneState is null until the app starts. */
export function usePhoneState(iframeRef) {
  const [phoneState, setPhoneState] = useState(null);

  const refreshPhoneState = useCallback(async () => {
    const { services } = iframeRef.current.contentWindow;
    if (services) {
      setPhoneState({
        services,
        deviceState: await readDeviceState(services),
        now: services.clock.getNow(),
        notifications: services.notifications.listScheduled(),
        timeline: services.widgets.getTimeline(),
      });
    }
  }, [iframeRef]);

  useEffect(() => {
    const timerId = setInterval(refreshPhoneState, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [refreshPhoneState]);

  return { phoneState, refreshPhoneState };
}
