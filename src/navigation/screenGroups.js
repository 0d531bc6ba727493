import { ROUTES } from '../constants/routes';
import AssetDetailScreen from '../screens/assets/AssetDetailScreen';
import AssetFormScreen from '../screens/assets/AssetFormScreen';
import AssetListScreen from '../screens/assets/AssetListScreen';
import FlagListScreen from '../screens/flags/FlagListScreen';
import FlagSheet from '../screens/flags/FlagSheet';
import DisposalSheet from '../screens/inventory/DisposalSheet';
import InventoryCheckScreen from '../screens/inventory/InventoryCheckScreen';
import HearingDatesSheet from '../screens/notices/HearingDatesSheet';
import NoticeDetailScreen from '../screens/notices/NoticeDetailScreen';
import NoticeFormScreen from '../screens/notices/NoticeFormScreen';
import OnboardingIntroScreen from '../screens/onboarding/OnboardingIntroScreen';
import OnboardingRemindersScreen from '../screens/onboarding/OnboardingRemindersScreen';
import OnboardingStateScreen from '../screens/onboarding/OnboardingStateScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import ChecklistPdfSheet from '../screens/pdf/ChecklistPdfSheet';
import EvidencePdfSheet from '../screens/pdf/EvidencePdfSheet';
import PhotoChoiceSheet from '../screens/pdf/PhotoChoiceSheet';
import PhotoSheet from '../screens/photos/PhotoSheet';
import PhotoViewerScreen from '../screens/photos/PhotoViewerScreen';
import AssetPickerSheet from '../screens/pickers/AssetPickerSheet';
import OptionSheet from '../screens/pickers/OptionSheet';
import StatePickerSheet from '../screens/pickers/StatePickerSheet';
import ReferenceScreen from '../screens/reference/ReferenceScreen';
import BusinessProfileSheet from '../screens/settings/BusinessProfileSheet';
import DeleteAllDataSheet from '../screens/settings/DeleteAllDataSheet';
import InfoPageScreen from '../screens/settings/InfoPageScreen';
import DeadlineRemindersScreen from '../screens/settings/DeadlineRemindersScreen';
import MainTabs from './MainTabs';

export const ONBOARDING_SCREENS = {
  [ROUTES.onboardingIntro]: OnboardingIntroScreen,
  [ROUTES.onboardingState]: OnboardingStateScreen,
  [ROUTES.onboardingReminders]: OnboardingRemindersScreen,
};

export const PUSHED_SCREENS = {
  [ROUTES.mainTabs]: MainTabs,
  [ROUTES.noticeDetail]: NoticeDetailScreen,
  [ROUTES.assetList]: AssetListScreen,
  [ROUTES.assetDetail]: AssetDetailScreen,
  [ROUTES.flagList]: FlagListScreen,
  [ROUTES.inventoryCheck]: InventoryCheckScreen,
  [ROUTES.stateReference]: ReferenceScreen,
  [ROUTES.deadlineReminders]: DeadlineRemindersScreen,
  [ROUTES.infoPage]: InfoPageScreen,
};

export const SLIDE_UP_SCREENS = {
  [ROUTES.noticeForm]: NoticeFormScreen,
  [ROUTES.assetForm]: AssetFormScreen,
  [ROUTES.photoViewer]: PhotoViewerScreen,
  [ROUTES.paywall]: PaywallScreen,
};

export const SHEETS = {
  [ROUTES.optionSheet]: OptionSheet,
  [ROUTES.statePickerSheet]: StatePickerSheet,
  [ROUTES.assetPickerSheet]: AssetPickerSheet,
  [ROUTES.flagSheet]: FlagSheet,
  [ROUTES.photoSheet]: PhotoSheet,
  [ROUTES.disposalSheet]: DisposalSheet,
  [ROUTES.hearingDatesSheet]: HearingDatesSheet,
  [ROUTES.evidencePdfSheet]: EvidencePdfSheet,
  [ROUTES.photoChoiceSheet]: PhotoChoiceSheet,
  [ROUTES.checklistPdfSheet]: ChecklistPdfSheet,
  [ROUTES.businessProfileSheet]: BusinessProfileSheet,
  [ROUTES.deleteAllDataSheet]: DeleteAllDataSheet,
};
