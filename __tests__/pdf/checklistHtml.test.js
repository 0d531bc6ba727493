import STATE_REFERENCES from '../../src/assets/stateReferences.json';
import { DISPUTE_GUIDANCE } from '../../src/domain/disputeGuidance';
import { FLAG_TYPE_LABELS } from '../../src/domain/labels';
import {
  getStateReference,
  isPropertyTaxed,
} from '../../src/domain/stateReferences';
import { CHECKLIST_PHASES } from '../../src/pdf/checklist/checklistContent';
import { buildChecklistHtml } from '../../src/pdf/checklistHtml';
import { getPageTexts, getParagraphTexts } from './htmlText';
import { buildPdfInput } from './pdfInputs';

const UNTAXED_STATES = STATE_REFERENCES.filter(
  state => !isPropertyTaxed(state),
);

function buildChecklistText(notice) {
  return getPageTexts(buildChecklistHtml(buildPdfInput({ notice }))).join(' ');
}

test('prints the values on the notice', () => {
  expect(buildChecklistText({ marketValueCents: 46125000 })).toContain(
    'Assessed value on the notice $184,500.00 Market value on the notice $461,250.00',
  );
});

test('points to a consultant and the county appeals board', () => {
  expect(buildChecklistText()).toContain(
    'For advice, contact a property tax consultant. For procedure, contact your county appeals board.',
  );
});

test("prints the window and the board of the notice's state", () => {
  const { windowText, boardText } = getStateReference('GA');

  const checklist = buildChecklistHtml(
    buildPdfInput({ notice: { stateCode: 'GA' } }),
  );

  expect(getParagraphTexts(checklist, 'stateText')).toEqual([
    ...windowText.split('\n\n'),
    ...boardText.split('\n\n'),
  ]);
});

test.each(CHECKLIST_PHASES)(
  'lists the steps of "$title"',
  ({ title, steps }) => {
    expect(buildChecklistText()).toContain([title, ...steps].join(' '));
  },
);

test.each(Object.entries(FLAG_TYPE_LABELS))(
  'lists what people often bring for %s',
  (type, label) => {
    const { explanation, evidenceItems } = DISPUTE_GUIDANCE[type];

    expect(buildChecklistText()).toContain(
      [label, explanation, ...evidenceItems].join(' '),
    );
  },
);

test.each(UNTAXED_STATES)(
  'says first that $name does not tax this property',
  ({ code, taxabilityNote }) => {
    const checklist = buildChecklistHtml(
      buildPdfInput({ notice: { stateCode: code } }),
    );

    expect(getParagraphTexts(checklist, 'calloutText')[0]).toBe(taxabilityNote);
  },
);

test('has no taxability note in a state that taxes this property', () => {
  expect(buildChecklistText({ stateCode: 'TX' })).not.toContain('does not tax');
});
