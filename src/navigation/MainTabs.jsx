import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { RADII } from '../constants/layout';
import { ROUTES } from '../constants/routes';
import { FONT_FAMILIES } from '../constants/typography';
import { createStylesHook, usePalette } from '../hooks/useTheme';
import AssetListScreen from '../screens/assets/AssetListScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import NoticeListScreen from '../screens/notices/NoticeListScreen';
import ReferenceScreen from '../screens/reference/ReferenceScreen';
import SettingsHomeScreen from '../screens/settings/SettingsHomeScreen';
import { renderScreenLayout } from './screenLayout';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  {
    name: ROUTES.dashboardTab,
    component: DashboardScreen,
    icon: 'view-dashboard-outline',
    activeIcon: 'view-dashboard',
  },
  {
    name: ROUTES.noticesTab,
    component: NoticeListScreen,
    icon: 'file-document-outline',
    activeIcon: 'file-document',
  },
  {
    name: ROUTES.assetsTab,
    component: AssetListScreen,
    icon: 'archive-outline',
    activeIcon: 'archive',
  },
  {
    name: ROUTES.referenceTab,
    component: ReferenceScreen,
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
  {
    name: ROUTES.settingsTab,
    component: SettingsHomeScreen,
    icon: 'cog-outline',
    activeIcon: 'cog',
  },
];

const Tabs = createBottomTabNavigator();

function buildTabOptions({ name, icon, activeIcon }) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={24}
        color={focused ? 'primaryText' : 'textSecondary'}
      />
    ),
  };
}

const MainTabs = () => {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primaryText,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
};

const useStyles = createStylesHook(palette => ({
  bar: {
    paddingTop: 3,
    borderTopWidth: 1,
    borderColor: palette.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: `0 -2px 12px ${palette.shadow}`,
  },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 10.5,
    lineHeight: 15,
    letterSpacing: -0.2,
  },
}));

export default MainTabs;
