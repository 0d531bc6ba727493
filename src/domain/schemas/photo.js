import { object, string } from 'yup';
import { buildTextRule } from '../fieldRules';
import { PHOTO_PURPOSE_LABELS } from '../labels';
import { MAX_LINE_LENGTH } from './limits';

export const photoSchema = object({
  purpose: string().required().oneOf(Object.keys(PHOTO_PURPOSE_LABELS)),
  caption: buildTextRule(MAX_LINE_LENGTH),
});

/** Converts form values to photo fields, or throws yup's ValidationError. */
export function parsePhotoFormValues(formValues) {
  const { purpose, caption } = photoSchema.validateSync(formValues);
  return { purpose, caption: caption || null };
}
