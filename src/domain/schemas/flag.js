import { object, string } from 'yup';
import {
  buildMoneyRule,
  buildTextRule,
  toMoneyText,
  toOptionalCents,
} from '../fieldRules';
import { MAX_DESCRIPTION_LENGTH } from './limits';

export const flagSchema = object({
  type: string().required('Choose what you dispute'),
  description: buildTextRule(MAX_DESCRIPTION_LENGTH).required(
    'Describe the dispute point',
  ),
  userFigure: buildMoneyRule(),
  assetId: string()
    .nullable()
    .test({
      message: 'A flag needs a notice or an asset',
      test: (assetId, { parent }) => Boolean(assetId || parent.noticeId),
    }),
});

/** Converts a stored or partial flag to form values. */
export function toFlagFormValues(flag) {
  return {
    type: flag.type ?? null,
    description: flag.description ?? '',
    userFigure: toMoneyText(flag.userFigureCents),
    noticeId: flag.noticeId ?? null,
    assetId: flag.assetId ?? null,
  };
}

/** Converts form values to flag fields, or throws yup's ValidationError. */
export function parseFlagFormValues(formValues) {
  const values = flagSchema.validateSync(formValues);
  return {
    type: values.type,
    description: values.description,
    userFigureCents: toOptionalCents(values.userFigure),
    noticeId: values.noticeId ?? null,
    assetId: values.assetId ?? null,
  };
}
