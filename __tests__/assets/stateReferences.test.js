import fs from 'fs';
import path from 'path';
import STATE_REFERENCES from '../../src/assets/stateReferences.json';

const STATE_CODES = `
  AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS
  KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV
  NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY
`.match(/\w+/g);
const NON_TAXABLE_CODES = 'DE HI IA IL MN ND NH NJ NY OH PA SD WI'.split(' ');
const TEXT_FIELDS = ['procedureText', 'windowText', 'boardText'];
const MAX_HINT_LENGTH = 220;
const MAX_MINIFIED_BYTES = 95000;

const PARAGRAPHS_PATTERN = /^[A-Z].*\.(\n\n[A-Z].*\.)*$/;
const MONTH =
  '(January|February|March|April|May|June|July|August|September|October|November|December)';
const CALENDAR_DATE = `${MONTH} \\d+`;
const WEEKDAY_RULE = `\\w+ (Mon|Tues|Wednes|Thurs|Fri)day (in|of) ${MONTH}`;
const PERIOD =
  '(\\d+|one|two|three|four|five|six|seven|eight|nine|ten) (\\w+ )?(hour|day|week|month|year)s?';
const DEADLINE_PATTERN = new RegExp(
  `\\b(${CALENDAR_DATE}|${WEEKDAY_RULE}|${PERIOD})\\b`,
  'g',
);

const SOURCE_ROWS = fs
  .readFileSync(path.join(__dirname, '../../docs/state-reference.md'), 'utf8')
  .split('## Sources')[1]
  .split('\n');

function findCodes(predicate) {
  return STATE_REFERENCES.filter(predicate).map(({ code }) => code);
}

function findDeadlines(text) {
  return text.match(DEADLINE_PATTERN) ?? [];
}

/** Returns the lines of the state's window cell that link to a source. */
function getWindowSources(stateName) {
  const row = SOURCE_ROWS.find(line => line.startsWith(`| ${stateName} |`));
  const windowCell = row?.split(' | ')[1] ?? '';
  return windowCell.split('<br>').filter(line => line.includes('](http'));
}

describe('records', () => {
  test('cover each of the 50 states and DC once', () => {
    const codes = STATE_REFERENCES.map(({ code }) => code);

    expect(codes.sort()).toEqual(STATE_CODES);
  });

  test('are sorted by name', () => {
    const names = STATE_REFERENCES.map(({ name }) => name);

    expect(names).toEqual([...names].sort());
  });

  test.each(STATE_REFERENCES)('are complete for $code', stateReference => {
    expect(stateReference).toEqual({
      code: expect.stringMatching(/^[A-Z]{2}$/),
      name: expect.stringMatching(/\w/),
      taxabilityStatus: expect.stringMatching(/^(taxable|exempt|limited)$/),
      taxabilityNote: expect.stringMatching(PARAGRAPHS_PATTERN),
      procedureText: expect.stringMatching(PARAGRAPHS_PATTERN),
      windowText: expect.stringMatching(PARAGRAPHS_PATTERN),
      boardText: expect.stringMatching(PARAGRAPHS_PATTERN),
      statutes: expect.arrayContaining([expect.stringMatching(/\d/)]),
      agency: expect.stringMatching(/\w/),
      revised: expect.stringMatching(/^\d{4}-\d{2}-\d{2}$/),
    });
  });

  test('mark 13 states as not taxable', () => {
    const codes = findCodes(
      ({ taxabilityStatus }) => taxabilityStatus !== 'taxable',
    );

    expect(codes.sort()).toEqual(NON_TAXABLE_CODES);
  });

  test('fit their share of the release bundle', () => {
    const byteCount = Buffer.byteLength(JSON.stringify(STATE_REFERENCES));

    expect(byteCount).toBeLessThan(MAX_MINIFIED_BYTES);
  });
});

describe.each(TEXT_FIELDS)('%s', field => {
  test('differs between states by more than the state name', () => {
    const texts = STATE_REFERENCES.map(stateReference =>
      stateReference[field].replaceAll(stateReference.name, ''),
    );

    expect([...new Set(texts)]).toEqual(texts);
  });

  test('names real estate in every state that is not taxable', () => {
    const codes = findCodes(stateReference =>
      stateReference[field].includes('real estate'),
    );

    expect(codes).toEqual(expect.arrayContaining(NON_TAXABLE_CODES));
  });

  test('states no rate or dollar amount', () => {
    const codes = findCodes(stateReference =>
      /[$%]|percent/.test(stateReference[field]),
    );

    expect(codes).toEqual([]);
  });
});

describe('windows', () => {
  test('open with a paragraph short enough for the deadline hint', () => {
    const codes = findCodes(
      ({ windowText }) => windowText.split('\n\n')[0].length > MAX_HINT_LENGTH,
    );

    expect(codes).toEqual([]);
  });

  test('name no calendar year', () => {
    expect(findCodes(({ windowText }) => /\d{4}/.test(windowText))).toEqual([]);
  });
});

describe.each(STATE_REFERENCES)('the source table', ({ name, windowText }) => {
  test(`has a row with a link for ${name}`, () => {
    expect(getWindowSources(name)).not.toEqual([]);
  });

  test(`lists every date and period in the window of ${name}`, () => {
    const sourcedDeadlines = getWindowSources(name).flatMap(findDeadlines);

    expect(sourcedDeadlines).toEqual(
      expect.arrayContaining(findDeadlines(windowText)),
    );
  });
});
