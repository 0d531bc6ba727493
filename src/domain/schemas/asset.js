import { object, string } from 'yup';
import {
  buildCountRule,
  buildDateRule,
  buildMoneyRule,
  buildTextRule,
  buildYearRule,
  toMoneyText,
  toOptionalCents,
  toOptionalInteger,
} from '../fieldRules';
import { ASSET_STATUS_LABELS, CATEGORY_LABELS } from '../labels';
import {
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from './limits';

export const assetSchema = object({
  name: buildTextRule(MAX_NAME_LENGTH).required('Enter a name'),
  category: string().required().oneOf(Object.keys(CATEGORY_LABELS)),
  status: string().required().oneOf(Object.keys(ASSET_STATUS_LABELS)),
  acquisitionYear: buildYearRule({ minYear: 1900, maxYearsAhead: 0 }),
  originalCost: buildMoneyRule(),
  disposalDate: buildDateRule().test({
    message: 'Choose today or an earlier date',
    // Under another status the field is hidden and its value is dropped.
    test: (date, { parent: { status = 'disposed_ghost' }, options }) =>
      !date || status !== 'disposed_ghost' || date <= options.context.today,
  }),
  location: buildTextRule(MAX_LINE_LENGTH),
  tag: buildTextRule(MAX_LINE_LENGTH),
  quantity: buildCountRule(MAX_QUANTITY),
  notes: buildTextRule(MAX_NOTES_LENGTH),
});

export const disposalSchema = assetSchema.pick(['disposalDate']);

/** Converts a stored or partial asset to form values. */
export function toAssetFormValues(asset) {
  return {
    name: asset.name ?? '',
    category: asset.category ?? 'equipment',
    status: asset.status ?? 'in_use',
    acquisitionYear: String(asset.acquisitionYear ?? ''),
    originalCost: toMoneyText(asset.originalCostCents),
    quantity: String(asset.quantity ?? ''),
    disposalDate: asset.disposalDate ?? null,
    location: asset.location ?? '',
    tag: asset.tag ?? '',
    noticeId: asset.noticeId ?? null,
    notes: asset.notes ?? '',
    draftPhotos: [],
  };
}

/** Returns the form values after "Save and add another". */
export function getNextAssetFormValues(formValues) {
  const { category, location, acquisitionYear, noticeId } = formValues;
  return toAssetFormValues({ category, location, acquisitionYear, noticeId });
}

/** Converts form values to asset fields, or throws yup's ValidationError. */
export function parseAssetFormValues(formValues, today) {
  const values = assetSchema.validateSync(formValues, {
    context: { today },
  });
  const isDisposed = values.status === 'disposed_ghost';
  return {
    name: values.name,
    category: values.category,
    status: values.status,
    acquisitionYear: toOptionalInteger(values.acquisitionYear),
    originalCostCents: toOptionalCents(values.originalCost),
    quantity: toOptionalInteger(values.quantity),
    disposalDate: (isDisposed && values.disposalDate) || null,
    location: values.location || null,
    tag: values.tag || null,
    noticeId: values.noticeId ?? null,
    notes: values.notes ?? '',
  };
}
