import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { StartupGate } from './components/StartupGate.js';
import { ServicesContext } from './context/ServicesContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { colors } from './styles/colors.js';

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <StartupGate>
              <RootNavigator />
            </StartupGate>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
