import ActionButton from '../../components/ActionButton';
import ChoiceField from '../../components/form/ChoiceField';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { RADII } from '../../constants/layout';
import { PHOTO_PURPOSE_LABELS } from '../../domain/labels';
import { parsePhotoFormValues, photoSchema } from '../../domain/schemas/photo';
import { useRecordForm } from '../../hooks/useRecordForm';
import { createStylesHook } from '../../hooks/useTheme';
import PhotoImage from './PhotoImage';

const PhotoDetailsStep = ({ photo, isNew, canRemove, onSubmit }) => {
  const styles = useStyles();

  const form = useRecordForm({
    schema: photoSchema,
    initialValues: { purpose: photo.purpose, caption: photo.caption ?? '' },
    // A new photo is itself an unsaved change.
    hasChanges: isNew ? true : undefined,
    onSave: values => {
      const describedPhoto = { ...photo, ...parsePhotoFormValues(values) };
      onSubmit(describedPhoto);
      form.closeForm(describedPhoto);
    },
  });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Describe the photo' : 'Edit photo'}
      submitLabel="Save photo"
    >
      <PhotoImage
        filePath={photo.filePath}
        resizeMode="contain"
        explainsMissingFile
        style={styles.preview}
      />
      <ChoiceField
        form={form}
        name="purpose"
        label="Purpose"
        labelsByValue={PHOTO_PURPOSE_LABELS}
      />
      <TextField
        form={form}
        name="caption"
        label="Caption"
        isOptional
        placeholder="What the photo shows"
      />
      {canRemove && (
        <ActionButton
          isCompact
          variant="dangerTinted"
          icon="trash-can-outline"
          label="Remove photo"
          onPress={() => form.closeForm(null)}
        />
      )}
    </FormSheet>
  );
};

const useStyles = createStylesHook(palette => ({
  preview: {
    aspectRatio: 16 / 9,
    borderRadius: RADII.control,
    backgroundColor: palette.surfaceMuted,
  },
}));

export default PhotoDetailsStep;
