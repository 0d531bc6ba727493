import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { discardDraftPhotos } from '../../actions/photos';
import FieldFrame from '../../components/form/FieldFrame';
import { ROUTES } from '../../constants/routes';
import { listPhotos } from '../../database/photos';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useOpenForResult } from '../../hooks/useRouteResult';
import PhotoGrid from './PhotoGrid';

/** Shows the saved photos of assetId, if any, and collects new ones in form.values.draftPhotos. */
const PhotoField = ({ form, assetId, assetStatus }) => {
  const context = useActionContext();
  const navigation = useNavigation();
  const openForResult = useOpenForResult();
  const { requestFeature } = useFeatureGate();
  const savedPhotos = useDatabaseQuery(listPhotos, [assetId]);
  const { draftPhotos } = form.values;
  const receivedDraftsRef = useRef([]);

  // However the form closes, the files of its unsaved drafts are deleted.
  useEffect(
    () => () => {
      discardDraftPhotos(context, receivedDraftsRef.current);
    },
    [context],
  );

  const handleAdd = async () => {
    if (!(await requestFeature('addPhoto'))) {
      return;
    }
    const draftPhoto = await openForResult(ROUTES.photoSheet, { assetStatus });
    if (draftPhoto) {
      receivedDraftsRef.current.push(draftPhoto);
      form.setValue('draftPhotos', [...draftPhotos, draftPhoto]);
    }
  };

  const handlePhotoPress = async index => {
    if (index < savedPhotos.length) {
      navigation.navigate(ROUTES.photoViewer, { assetId, initialIndex: index });
      return;
    }
    const photo = draftPhotos[index - savedPhotos.length];
    const result = await openForResult(ROUTES.photoSheet, { photo });
    if (result === null) {
      form.setValue(
        'draftPhotos',
        draftPhotos.filter(draft => draft !== photo),
      );
    } else if (result) {
      form.setValue(
        'draftPhotos',
        draftPhotos.map(draft => (draft === photo ? result : draft)),
      );
    }
  };

  return (
    <FieldFrame form={form} name="draftPhotos" label="Photos" isOptional>
      <PhotoGrid
        photos={[...savedPhotos, ...draftPhotos]}
        onPhotoPress={handlePhotoPress}
        onAdd={handleAdd}
      />
    </FieldFrame>
  );
};

export default PhotoField;
