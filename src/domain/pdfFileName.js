import { foldText } from './searchText';

const MAX_ACCOUNT_LENGTH = 40;

/** Keeps only ASCII letters and digits of the user's text, as in "Appeal-evidence-2027-P-0048213.pdf". */
export function buildPdfFileName(documentName, { taxYear, accountNumber }) {
  const account = foldText(accountNumber ?? '')
    .slice(0, MAX_ACCOUNT_LENGTH)
    .toUpperCase();
  const accountWords = account.match(/[A-Z0-9]+/g) ?? [];
  return `${['Appeal', documentName, taxYear, ...accountWords].join('-')}.pdf`;
}
