import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { ROUTES } from '../../constants/routes';
import { useFeatureGate } from '../../hooks/useFeatureGate';

const FirstNoticePlaceholder = ({ title }) => {
  const { openGatedRoute } = useFeatureGate();

  return (
    <EmptyPlaceholder
      icon="calendar-clock"
      title={title}
      message="Enter the assessed value and the appeal deadline from the letter you received."
    >
      <ActionButton
        label="Add your assessment notice"
        onPress={() => openGatedRoute('addNotice', ROUTES.noticeForm)}
      />
    </EmptyPlaceholder>
  );
};

export default FirstNoticePlaceholder;
