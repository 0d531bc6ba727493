import { object, string } from 'yup';
import {
  buildDateRule,
  buildMoneyRule,
  buildTextRule,
  buildYearRule,
  toMoneyText,
  toOptionalCents,
  toOptionalInteger,
} from '../fieldRules';
import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from './limits';

export const noticeSchema = object({
  taxYear: buildYearRule({ minYear: 1990, maxYearsAhead: 1 }).required(
    'Enter the tax year',
  ),
  assessedValue: buildMoneyRule().required('Enter the assessed value'),
  marketValue: buildMoneyRule(),
  fieldOffice: buildTextRule(MAX_LINE_LENGTH).required(
    'Enter the office that sent the notice',
  ),
  accountNumber: buildTextRule(MAX_LINE_LENGTH),
  stateCode: string().required('Choose a state'),
  noticeDate: buildDateRule(),
  appealDeadline: buildDateRule()
    .required('Choose the appeal deadline')
    .test({
      message: 'Deadline is before notice date',
      test: (appealDeadline, { parent: { noticeDate } }) =>
        !appealDeadline || !noticeDate || appealDeadline >= noticeDate,
    }),
  notes: buildTextRule(MAX_NOTES_LENGTH),
});

export const hearingDatesSchema = object({
  evidenceDueDate: buildDateRule(),
  hearingDate: buildDateRule(),
});

/** Converts a stored or partial notice to form values. */
export function toNoticeFormValues(notice) {
  return {
    taxYear: String(notice.taxYear),
    assessedValue: toMoneyText(notice.assessedValueCents),
    marketValue: toMoneyText(notice.marketValueCents),
    fieldOffice: notice.fieldOffice ?? '',
    accountNumber: notice.accountNumber ?? '',
    stateCode: notice.stateCode,
    noticeDate: notice.noticeDate ?? null,
    appealDeadline: notice.appealDeadline ?? null,
    notes: notice.notes ?? '',
  };
}

export function toNextYearFormValues({
  taxYear,
  fieldOffice,
  accountNumber,
  stateCode,
}) {
  return {
    ...toNoticeFormValues({
      taxYear: taxYear + 1,
      fieldOffice,
      accountNumber,
      stateCode,
    }),
    includeDisposed: false,
    includeFlags: false,
  };
}

/** Converts form values to notice fields, or throws yup's ValidationError. */
export function parseNoticeFormValues(formValues, today) {
  const values = noticeSchema.validateSync(formValues, {
    context: { today },
  });
  return {
    taxYear: toOptionalInteger(values.taxYear),
    assessedValueCents: toOptionalCents(values.assessedValue),
    marketValueCents: toOptionalCents(values.marketValue),
    fieldOffice: values.fieldOffice,
    accountNumber: values.accountNumber || null,
    stateCode: values.stateCode,
    noticeDate: values.noticeDate || null,
    appealDeadline: values.appealDeadline,
    notes: values.notes ?? '',
  };
}
