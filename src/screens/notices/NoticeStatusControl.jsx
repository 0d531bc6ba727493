import { setNoticeStatus } from '../../actions/notices';
import AppText from '../../components/AppText';
import SegmentedControl from '../../components/SegmentedControl';
import { NOTICE_STATUS_LABELS } from '../../domain/labels';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';

const EXPLANATIONS_BY_STATUS = {
  filed:
    'This only updates your record. AppealBinder does not file an appeal. The countdown and deadline reminders are off.',
  closed: 'The countdown and deadline reminders are off. Your records stay.',
};

const NoticeStatusControl = ({ notice }) => {
  const context = useActionContext();
  const runAction = useActionRunner();
  const explanation = EXPLANATIONS_BY_STATUS[notice.status];

  const handleChange = status =>
    runAction(
      () => setNoticeStatus(context, notice.id, status),
      `Marked as ${status}`,
    );

  return (
    <>
      <SegmentedControl
        label="Status"
        labelsByValue={NOTICE_STATUS_LABELS}
        value={notice.status}
        onChange={handleChange}
      />
      {explanation && (
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </>
  );
};

export default NoticeStatusControl;
