import { formatDateTime } from './formatDateTime';
import PanelSection from './PanelSection';

const NotificationSection = ({ services, notifications }) => (
  <PanelSection title={`Pending notifications (${notifications.length})`}>
    {notifications.length === 0 && (
      <p>Reminders appear here once a notice has a deadline ahead.</p>
    )}
    {notifications.map(({ id, title, body, timestamp, noticeId }) => (
      <button
        key={id}
        className="tile"
        onClick={() => services.notifications.emitPress(noticeId)}
      >
        <span className="notification-heading">
          <strong>{title}</strong>
          <small>{formatDateTime(timestamp)}</small>
        </span>
        <small>{body}</small>
      </button>
    ))}
  </PanelSection>
);

export default NotificationSection;
