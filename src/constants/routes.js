export const ROUTES = {
  onboardingIntro: 'OnboardingIntro',
  onboardingState: 'OnboardingState',
  onboardingReminders: 'OnboardingReminders',

  mainTabs: 'MainTabs',
  dashboardTab: 'Dashboard',
  noticesTab: 'Notices',
  assetsTab: 'Assets',
  referenceTab: 'Reference',
  settingsTab: 'Settings',

  noticeDetail: 'NoticeDetail',
  noticeForm: 'NoticeForm',
  assetList: 'AssetList',
  assetDetail: 'AssetDetail',
  assetForm: 'AssetForm',
  flagList: 'FlagList',
  inventoryCheck: 'InventoryCheck',
  photoViewer: 'PhotoViewer',
  stateReference: 'StateReference',
  deadlineReminders: 'DeadlineReminders',
  infoPage: 'InfoPage',
  paywall: 'Paywall',

  optionSheet: 'OptionSheet',
  statePickerSheet: 'StatePickerSheet',
  assetPickerSheet: 'AssetPickerSheet',
  flagSheet: 'FlagSheet',
  photoSheet: 'PhotoSheet',
  disposalSheet: 'DisposalSheet',
  hearingDatesSheet: 'HearingDatesSheet',
  evidencePdfSheet: 'EvidencePdfSheet',
  photoChoiceSheet: 'PhotoChoiceSheet',
  checklistPdfSheet: 'ChecklistPdfSheet',
  businessProfileSheet: 'BusinessProfileSheet',
  deleteAllDataSheet: 'DeleteAllDataSheet',
};

/** The URL that a tap on a widget opens. */
export const WIDGET_URL = 'appealbinder://dashboard';
