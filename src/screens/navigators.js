import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Activity from 'lucide-react-native/icons/activity';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { colors } from '../theme';
import { YearlyScreen } from './YearlyScreen';
import { ConnectScreen } from './connect/ConnectScreen';
import { HourScreen } from './history/HourScreen';
import { PeriodScreen } from './history/PeriodScreen';
import { LiveScreen } from './live/LiveScreen';
import { ProfileSetupScreen } from './onboarding/ProfileSetupScreen';
import { WelcomeScreen } from './onboarding/WelcomeScreen';
import {
  BluetoothScreen,
  LocationScreen,
  NotificationsScreen,
} from './onboarding/permissionScreens';
import { LocationPrivacyScreen } from './privacy/LocationPrivacyScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT_PT = 56;
const NO_HEADER = { headerShown: false };

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    border: colors.border,
    notification: colors.alarm,
  },
};

const AT_CONNECT = {
  routes: [
    {
      name: 'Live',
      state: { routes: [{ name: 'Monitor' }, { name: 'Connect' }] },
    },
  ],
};

const NEEDS_ATTENTION = {
  tabBarBadge: '!',
  tabBarAccessibilityLabel: 'Live, needs attention',
};

const withIcon = Icon => ({
  tabBarIcon: ({ color }) => <Icon size={22} color={color} aria-hidden />,
});

const LiveStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="Monitor" component={LiveScreen} />
    <Stack.Screen name="Connect" component={ConnectScreen} />
  </Stack.Navigator>
);

const HistoryStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="Period" component={PeriodScreen} />
    <Stack.Screen name="Hour" component={HourScreen} />
  </Stack.Navigator>
);

const SettingsStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="Profile" component={SettingsScreen} />
    <Stack.Screen name="LocationPrivacy" component={LocationPrivacyScreen} />
  </Stack.Navigator>
);

export const OnboardingNavigator = () => (
  <NavigationContainer theme={THEME}>
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Bluetooth" component={BluetoothScreen} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);

export function MainNavigator({ startsAtConnect }) {
  const insets = useSafeAreaInsets();
  const { alarm, connection } = useServices();
  const isAlarmActive = useStore(alarm.state, ({ isActive }) => isActive);
  const hasLostDetector = useStore(
    connection.state,
    ({ status }) => status === 'reconnecting' || status === 'lost',
  );
  return (
    <NavigationContainer
      theme={THEME}
      initialState={startsAtConnect ? AT_CONNECT : undefined}
    >
      <Tabs.Navigator
        screenOptions={{
          ...NO_HEADER,
          tabBarHideOnKeyboard: true,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarInactiveTintColor: colors.mutedText,
          tabBarLabelStyle: { fontSize: 12 },
          tabBarStyle: { height: TAB_BAR_HEIGHT_PT + insets.bottom },
        }}
      >
        <Tabs.Screen
          name="Live"
          component={LiveStack}
          options={{
            ...withIcon(Activity),
            ...((hasLostDetector || isAlarmActive) && NEEDS_ATTENTION),
          }}
        />
        <Tabs.Screen
          name="History"
          component={HistoryStack}
          options={withIcon(ChartColumn)}
        />
        <Tabs.Screen
          name="Yearly"
          component={YearlyScreen}
          options={withIcon(Gauge)}
        />
        <Tabs.Screen
          name="Reports"
          component={ReportsScreen}
          options={withIcon(Mail)}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsStack}
          options={withIcon(Settings)}
        />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
