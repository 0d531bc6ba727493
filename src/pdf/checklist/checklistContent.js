export const OPENING_NOTE =
  "This checklist is a template to help you get organized. It is not legal or tax advice. Rules differ by state and county, so follow your notice and your board's instructions. For advice, contact a property tax consultant. For procedure, contact your county appeals board. This app does not file anything for you.";

// Each step must fit one printed line, which e2e/pdfChecklist.spec.js verifies.
export const CHECKLIST_PHASES = [
  {
    title: 'Read your notice',
    steps: [
      'Find the appeal deadline. Ask whether an appeal must arrive by that day or only be postmarked.',
      'Check the owner name, address, account number and tax year.',
      'Write down each value shown. Market value and assessed value can be different numbers.',
      'Find the assessment date, the day on which your property was counted.',
      'Ask the assessor for the records used to set the value.',
      'Ask about an informal review. It may not change your deadline.',
    ],
  },
  {
    title: 'Gather your records',
    steps: [
      'Find the property return, rendition or declaration you filed for this year.',
      'Get your asset list and depreciation schedule from your books or your accountant.',
      'Walk through your business and compare what is there with the list.',
      "Record each item's year acquired and original cost, and find the invoice if you can.",
      'For anything that is gone, note when and how it left.',
      'Note leased items and improvements to rented space, and find the leases.',
      'Photograph the items you plan to discuss. Add a date and a caption.',
    ],
  },
  {
    title: 'If you decide to file',
    steps: [
      'Get the current appeal form and confirm which office takes it.',
      'Read the reasons for appeal on the form. It may list some this app does not cover.',
      'Check whether the form asks for your own opinion of value, a fee or attachments.',
      'If someone will speak for you, ask what written authorization is needed.',
      'File by the deadline. Keep a copy and proof of the date.',
      'Ask what must be paid while you wait, and whether the board can raise a value as well as lower it.',
    ],
  },
  {
    title: 'Prepare for the hearing',
    steps: [
      'Note the hearing date, and whether you must confirm that you will attend.',
      'Ask when evidence is due and who must receive it. This can be weeks before the hearing.',
      'Ask for the evidence the assessor plans to present.',
      'Number your exhibits and pages, and put a list of them on top.',
      'Ask how many copies to bring and in what form. Some boards will not take evidence on a phone.',
      'Ask whether your papers become public, and how to protect tax ID and bank account numbers.',
    ],
  },
  {
    title: 'The hearing and after',
    steps: [
      'Practice a short, factual summary. You may have only a few minutes.',
      'Bring all your evidence, even papers you sent earlier. If you cannot attend, contact the clerk ahead of time.',
      'Keep the written decision, and check it for any further appeal steps and dates.',
      "Save your records and compare them with next year's notice.",
    ],
  },
];
