import { WIDGET_URL } from '../../../src/constants/routes';
import { toCalendarDate } from '../../../src/domain/deadline';
import PanelSection from './PanelSection';

function describeWidget(timeline, now) {
  if (timeline === null) {
    return 'No timeline written';
  }
  if (!timeline.isEntitled) {
    return 'Upgrade to show countdown';
  }
  const today = toCalendarDate(now);
  const entry = timeline.entries.find(({ date }) => date === today);
  return entry
    ? `${entry.summaryLabel} · ${entry.taxYear} notice`
    : 'No open deadline';
}

const WidgetSection = ({ services, timeline, now }) => (
  <PanelSection title="Widget">
    <button
      className="tile widget"
      onClick={() => services.linking.emitUrl(WIDGET_URL)}
    >
      <strong>{describeWidget(timeline, now)}</strong>
      <small>Tap to open the Dashboard</small>
    </button>
  </PanelSection>
);

export default WidgetSection;
