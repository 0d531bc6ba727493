import { object, string } from 'yup';
import { buildTextRule } from '../fieldRules';
import { MAX_LINE_LENGTH } from './limits';

export const businessProfileSchema = object({
  businessName: buildTextRule(MAX_LINE_LENGTH),
  businessAddress: buildTextRule(MAX_LINE_LENGTH),
  businessPhone: buildTextRule(MAX_LINE_LENGTH),
});

export const deleteAllDataSchema = object({
  confirmation: string()
    .trim()
    .uppercase()
    .oneOf(['DELETE'], 'Type the word DELETE to continue'),
});
