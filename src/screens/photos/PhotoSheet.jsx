import { useEffect, useRef, useState } from 'react';
import { addPhoto, discardDraftPhotos, editPhoto } from '../../actions/photos';
import { getDefaultPhotoPurpose } from '../../domain/photos';
import { useActionContext } from '../../hooks/useActionContext';
import { useFeedback } from '../../hooks/useFeedback';
import PhotoDetailsStep from './PhotoDetailsStep';
import PhotoSourceStep from './PhotoSourceStep';

/**
 * Edits params.photo, or picks a new one. With params.assetId it saves the
 * photo; without, its result is a draft for a form to save, or null to remove it.
 */
const PhotoSheet = ({ navigation, route }) => {
  const { assetId, assetStatus, photo: existingPhoto } = route.params;
  const context = useActionContext();
  const { showToast } = useFeedback();
  const [pickedPhoto, setPickedPhoto] = useState(null);
  const wasSubmittedRef = useRef(false);

  useEffect(
    () => () => {
      if (pickedPhoto && !wasSubmittedRef.current) {
        discardDraftPhotos(context, [pickedPhoto]);
      }
    },
    [context, pickedPhoto],
  );

  const handlePick = photo => {
    const isOpen = navigation
      .getState()
      .routes.some(({ key }) => key === route.key);
    if (isOpen) {
      setPickedPhoto({
        ...photo,
        purpose: getDefaultPhotoPurpose(assetStatus),
      });
    } else {
      discardDraftPhotos(context, [photo]);
    }
  };

  const handleSubmit = photo => {
    if (assetId) {
      if (existingPhoto) {
        editPhoto(context, photo.id, photo);
      } else {
        addPhoto(context, assetId, photo);
      }
      showToast('Photo saved');
    }
    wasSubmittedRef.current = true;
  };

  if (!existingPhoto && !pickedPhoto) {
    return <PhotoSourceStep onPick={handlePick} />;
  }
  return (
    <PhotoDetailsStep
      photo={existingPhoto ?? pickedPhoto}
      isNew={!existingPhoto}
      canRemove={Boolean(existingPhoto) && !assetId}
      onSubmit={handleSubmit}
    />
  );
};

export default PhotoSheet;
