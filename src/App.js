import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
} from 'react-native';
import {
  SafeAreaProvider,
  SafeAreaView,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { AlarmBanner } from './components/AlarmBanner';
import { CrashBoundary } from './components/CrashBoundary';
import { Pending } from './components/Pending';
import { Screen } from './components/Screen';
import { ServicesContext, useServices } from './hooks/useServices';
import { useStore } from './hooks/useStore';
import { MainNavigator, OnboardingNavigator } from './screens/navigators';
import { colors } from './theme';

function Navigation() {
  const { profile } = useServices();
  const isOnboarded = useStore(
    profile.state,
    ({ identity }) => identity !== null,
  );
  const [isFirstRun] = useState(!isOnboarded);
  if (isOnboarded) {
    return <MainNavigator startsAtConnect={isFirstRun} />;
  }
  return (
    <SafeAreaView edges={['bottom']} style={styles.page}>
      <OnboardingNavigator />
    </SafeAreaView>
  );
}

function Launch() {
  const { lifecycle } = useServices();
  const { status } = useStore(lifecycle.state);
  if (status === 'ready') {
    return <Navigation />;
  }
  return (
    <Screen title="Dosewarden">
      <Pending
        query={{ hasFailed: status === 'failed', retry: lifecycle.start }}
      />
    </Screen>
  );
}

export const App = ({ services }) => (
  <ServicesContext value={services}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      {/* Edge to edge, Android no longer makes room for the keyboard. On iOS each scroll view does. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={styles.page}
      >
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
          <AlarmBanner />
          <CrashBoundary log={services.log}>
            <Launch />
          </CrashBoundary>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  </ServicesContext>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
