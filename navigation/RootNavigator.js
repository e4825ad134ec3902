import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { NoticeList } from '../components/notices/NoticeList.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { AccountScreen } from '../screens/AccountScreen.js';
import { CatalogScreen } from '../screens/CatalogScreen.js';
import { CreateGroupScreen } from '../screens/CreateGroupScreen.js';
import { DisplayNameScreen } from '../screens/DisplayNameScreen.js';
import { GroupListScreen } from '../screens/GroupListScreen.js';
import { GroupMapScreen } from '../screens/GroupMapScreen.js';
import { GroupSettingsScreen } from '../screens/GroupSettingsScreen.js';
import { JoinGroupScreen } from '../screens/JoinGroupScreen.js';
import { PhoneNumberScreen } from '../screens/PhoneNumberScreen.js';
import { VerificationCodeScreen } from '../screens/VerificationCodeScreen.js';
import { colors } from '../styles/colors.js';
import { durations } from '../styles/motion.js';
import { openGroupMap } from './actions.js';
import { useGroupRouteGuard } from './useGroupRouteGuard.js';
import { usePendingLinks } from './usePendingLinks.js';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};
const REDUCED_MOTION_OPTIONS = {
  animation: 'fade',
  animationDuration: durations.reducedMotionFade,
};

function selectAccountStage({ status, user }) {
  if (status !== 'signedIn') {
    return 'signedOut';
  }
  return user.displayName ? 'complete' : 'unnamed';
}

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useReducedMotion();
  const accountStage = useStoreState('session', selectAccountStage);
  const [canOpenGroups, setCanOpenGroups] = useState(false);
  usePendingLinks(navigationRef, canOpenGroups && accountStage === 'complete');
  useGroupRouteGuard(navigationRef, canOpenGroups && accountStage === 'complete');

  function handleStateChange() {
    setCanOpenGroups(navigationRef.getRootState().routeNames.includes('GroupList'));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
      theme={THEME}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...(isMotionReduced && REDUCED_MOTION_OPTIONS) }}
      >
        {accountStage === 'signedOut' && (
          <>
            <Stack.Screen component={PhoneNumberScreen} name="PhoneNumber" />
            <Stack.Screen component={VerificationCodeScreen} name="VerificationCode" />
          </>
        )}
        {accountStage === 'unnamed' && (
          <Stack.Screen component={DisplayNameScreen} name="DisplayName" />
        )}
        {accountStage === 'complete' && (
          <>
            <Stack.Screen component={GroupListScreen} name="GroupList" />
            <Stack.Screen component={CreateGroupScreen} name="CreateGroup" />
            <Stack.Screen component={JoinGroupScreen} name="JoinGroup" />
            <Stack.Screen
              component={GroupMapScreen}
              name="GroupMap"
              // A swipe that does not start at the screen edge pans the map.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen component={GroupSettingsScreen} name="GroupSettings" />
            <Stack.Screen component={CatalogScreen} name="Catalog" />
            <Stack.Screen component={AccountScreen} name="Account" />
          </>
        )}
      </Stack.Navigator>
      {accountStage === 'complete' && (
        <NoticeList onOpenGroup={(groupId) => openGroupMap(navigationRef, groupId)} />
      )}
    </NavigationContainer>
  );
}
