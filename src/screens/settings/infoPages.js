const DATA_SECTIONS = [
  {
    icon: 'cellphone-lock',
    title: 'Only on this phone',
    paragraphs: [
      'Your notices, assets, flags and photos are stored on this phone. There is no account, and the app uploads nothing.',
    ],
  },
  {
    icon: 'backup-restore',
    title: 'Phone backups',
    paragraphs: [
      "The app has no backup of its own. Your phone's backup includes its data, so keep that backup switched on.",
      'An iPhone backup holds your records, settings and photos.',
      "Android's cloud backup holds your records and settings but not your photos, because it stops working above 25 MB. A direct phone-to-phone transfer brings the photos too.",
    ],
  },
  {
    icon: 'alert-outline',
    title: 'If you delete the app',
    paragraphs: [
      'Without a phone backup, deleting the app loses everything in it. The PDFs are the only export, and they cannot be imported again.',
    ],
  },
];

const DISCLAIMER_SECTIONS = [
  {
    icon: 'clipboard-text-outline',
    title: 'A preparation tool',
    paragraphs: [
      'AppealBinder organizes what you enter. It does not file an appeal, value assets, compute taxes or savings, judge whether an assessment is correct, or predict an outcome.',
      'Your cost total is only the sum of the costs you typed.',
    ],
  },
  {
    icon: 'scale-balance',
    title: 'Not legal or tax advice',
    paragraphs: [
      'The state reference and the checklist are general information that no lawyer has reviewed. Rules change and differ locally, so follow your own notice.',
      'For advice, contact a property tax consultant. For procedure, contact your county appeals board.',
    ],
  },
  {
    icon: 'bank-off-outline',
    title: 'Independent',
    paragraphs: [
      'AppealBinder is not affiliated with any government body or professional firm.',
    ],
  },
];

const TERMS_SECTIONS = [
  {
    icon: 'file-sign',
    title: 'Using AppealBinder',
    paragraphs: [
      'You may use the app to prepare appeals for a business you own or manage. What you enter, and the PDFs you create, belong to you.',
      'You are responsible for the accuracy of your entries, for confirming each deadline and for filing. The app gives no legal or tax advice.',
    ],
  },
  {
    icon: 'credit-card-outline',
    title: 'Plans and payment',
    paragraphs: [
      'Your app store handles payment and refunds, at the price shown before you buy.',
      "The annual plan renews each year, starting when any free trial ends, until you cancel it in your app store's subscription settings. Cancel at least 24 hours before a renewal to avoid its charge. The lifetime plan is a single payment.",
    ],
  },
  {
    icon: 'timer-sand-complete',
    title: 'If your plan ends',
    paragraphs: [
      'Nothing is deleted. You can still read and edit every record and view your photos. Additions beyond the free limits, PDFs, extra reminders and widgets need Pro again.',
    ],
  },
  {
    icon: 'shield-alert-outline',
    title: 'No guarantee',
    paragraphs: [
      'The app is provided as is. A phone can delay or block a reminder, so do not rely on reminders alone. As far as the law allows, we are not liable for a missed deadline, lost data or the result of an appeal.',
    ],
  },
];

const PRIVACY_SECTIONS = [
  {
    icon: 'eye-off-outline',
    title: 'We collect nothing',
    paragraphs: [
      'The app has no account, server, analytics or advertising. We never see your records.',
      'Your app store processes purchases under its own privacy policy, and tells the app only which plan you have.',
    ],
  },
  {
    icon: 'key-outline',
    title: 'Permissions',
    paragraphs: [
      'The camera and photo library are used only for photos you choose to add. Your phone performs the face or fingerprint check and tells the app only whether it passed.',
      'Reminders and widgets show the tax year and the deadline, never amounts, account numbers or your text.',
    ],
  },
  {
    icon: 'export-variant',
    title: 'What leaves your phone',
    paragraphs: [
      "Only a PDF that you choose to share, and your phone's own backup if you have it switched on.",
    ],
  },
  {
    icon: 'trash-can-outline',
    title: 'Deleting your data',
    paragraphs: [
      'Delete all data, in Settings, removes everything from this phone. It cannot reach earlier backups or PDFs you have shared.',
    ],
  },
];

export const INFO_PAGES = {
  data: {
    icon: 'cellphone-lock',
    title: 'Where your data lives',
    sections: DATA_SECTIONS,
  },
  disclaimer: {
    icon: 'scale-balance',
    title: 'Disclaimer',
    sections: DISCLAIMER_SECTIONS,
  },
  terms: { icon: 'file-sign', title: 'Terms of use', sections: TERMS_SECTIONS },
  privacy: {
    icon: 'shield-check-outline',
    title: 'Privacy policy',
    sections: PRIVACY_SECTIONS,
  },
};
