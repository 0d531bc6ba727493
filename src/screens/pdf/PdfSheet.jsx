import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import LinkRow from '../../components/LinkRow';
import ErrorMessage from '../../components/form/ErrorMessage';
import BottomSheet from '../../components/layout/BottomSheet';
import SheetContent from '../../components/layout/SheetContent';
import { ROUTES } from '../../constants/routes';
import { getNotice } from '../../database/notices';
import { formatNoticeCaption } from '../../domain/noticeLabels';
import { useSetting } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { TimeoutError } from '../../utils/rejectAfterTimeout';

function describeFailure(error) {
  return error instanceof TimeoutError
    ? 'The PDF took too long to create. Try again, with fewer photos if it has any.'
    : "Couldn't create the PDF. Check that your phone has free storage, then try again.";
}

/** What both PDF sheets share. It stays open until the system's share sheet closes. */
const PdfSheet = ({
  title,
  feature,
  noticeId,
  isReady = true,
  exportPdf,
  children,
}) => {
  const navigation = useNavigation();
  const notice = useDatabaseQuery(getNotice, noticeId);
  const businessName = useSetting('businessName');
  const { requestFeature } = useFeatureGate();
  const { runningTaskName, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState(null);
  const isCreating = runningTaskName !== null;
  const closeSheet = useDiscardGuard({
    hasChanges: false,
    isSaving: isCreating,
  });

  const handleCreate = () =>
    runTask('export', async () => {
      setErrorMessage(null);
      try {
        if (await requestFeature(feature)) {
          await exportPdf();
          closeSheet();
        }
      } catch (error) {
        setErrorMessage(describeFailure(error));
      }
    });

  const idleLabel = errorMessage ? 'Retry' : 'Create PDF';
  const footer = (
    <>
      {errorMessage && <ErrorMessage message={errorMessage} />}
      <ActionButton
        icon="export-variant"
        label={isCreating ? 'Creating PDF…' : idleLabel}
        isBusy={isCreating}
        isDisabled={!isReady}
        onPress={handleCreate}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        Sharing this PDF does not file an appeal.
      </AppText>
    </>
  );

  return (
    <BottomSheet
      title={title}
      subtitle={formatNoticeCaption(notice)}
      footer={footer}
    >
      <SheetContent>
        {businessName === '' && (
          <LinkRow
            icon="storefront-outline"
            tone="warning"
            title="Add your business details"
            subtitle="Your name and address print on the PDF"
            onPress={() => navigation.navigate(ROUTES.businessProfileSheet)}
          />
        )}
        {children}
      </SheetContent>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

export default PdfSheet;
