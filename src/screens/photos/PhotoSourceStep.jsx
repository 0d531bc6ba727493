import { useState } from 'react';
import { pickDraftPhoto } from '../../actions/photos';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BottomSheet from '../../components/layout/BottomSheet';
import SheetContent from '../../components/layout/SheetContent';
import { useActionContext } from '../../hooks/useActionContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';

const ERRORS_BY_STATUS = {
  denied: {
    title: 'Camera access is off',
    message:
      "Allow the camera for AppealBinder in your phone's settings, or choose a photo from your library.",
    actionLabel: 'Settings',
  },
  unavailable: {
    title: 'No camera found',
    message: 'Choose a photo from your library instead.',
  },
  failed: {
    title: "Couldn't read that photo",
    message:
      'If it is stored in the cloud, download it first. Or try another photo.',
  },
  copy_failed: {
    title: "Couldn't store the photo",
    message: 'Check that your phone has free storage, then try again.',
  },
};

const LIBRARY_DENIED_ERROR = {
  title: 'Photo access is off',
  message:
    "Allow photos for AppealBinder in your phone's settings, or take a new photo.",
  actionLabel: 'Settings',
};

/** The sheet stays open under the system's picker, which iOS cannot present while a modal is closing. */
const PhotoSourceStep = ({ onPick }) => {
  const context = useActionContext();
  const { runningTaskName, runTask } = useExclusiveTask();
  const [pickError, setPickError] = useState(null);
  const isPicking = runningTaskName !== null;

  const handlePick = source =>
    runTask(source, async () => {
      const { status, draftPhoto } = await pickDraftPhoto(context, source);
      if (status === 'picked') {
        onPick(draftPhoto);
      } else if (status === 'denied' && source === 'library') {
        setPickError(LIBRARY_DENIED_ERROR);
      } else {
        setPickError(ERRORS_BY_STATUS[status]);
      }
    });

  const footer = (
    <>
      <ActionButton
        icon="camera-outline"
        label="Take photo"
        isBusy={runningTaskName === 'camera'}
        isDisabled={isPicking}
        onPress={() => handlePick('camera')}
      />
      <ActionButton
        variant="tinted"
        icon="image-multiple-outline"
        label="Choose from library"
        isBusy={runningTaskName === 'library'}
        isDisabled={isPicking}
        onPress={() => handlePick('library')}
      />
    </>
  );

  return (
    <BottomSheet title="Add a photo" footer={footer}>
      <SheetContent>
        <AppText color="textSecondary">
          Show wear, a disposal or the empty spot where an asset stood. Photos
          stay on this phone.
        </AppText>
        {pickError && (
          <Banner
            isAlert
            icon="camera-off-outline"
            {...pickError}
            onAction={() => context.services.systemSettings.openSettings()}
          />
        )}
      </SheetContent>
    </BottomSheet>
  );
};

export default PhotoSourceStep;
