import { formatDateTime } from './formatDateTime';
import PanelSection from './PanelSection';
import { sendToBackground } from './sendToBackground';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const ClockSection = ({ services, deviceState, now }) => {
  const durationMsByLabel = {
    'Background for 2 minutes': 2 * MINUTE_MS,
    '+1 day': DAY_MS,
    '+7 days': 7 * DAY_MS,
    'Real time': -deviceState.clockOffsetMs,
  };

  return (
    <PanelSection title="Clock" accessory={<span>{formatDateTime(now)}</span>}>
      <div className="button-row">
        {Object.entries(durationMsByLabel).map(([label, durationMs]) => (
          <button
            key={label}
            onClick={() => sendToBackground(services, durationMs)}
          >
            {label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
};

export default ClockSection;
