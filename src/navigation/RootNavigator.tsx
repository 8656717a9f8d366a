import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSessionStatus } from '../hooks/useSessionStatus';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EmailAddressScreen } from '../screens/account/EmailAddressScreen';
import { EmailCodeScreen } from '../screens/account/EmailCodeScreen';
import { CoachingScreen } from '../screens/coaching/CoachingScreen';
import { ConversationScreen } from '../screens/coaching/ConversationScreen';
import { DecisionDetailScreen } from '../screens/decisionDetail/DecisionDetailScreen';
import { LockScreen } from '../screens/lock/LockScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OutcomeScreen } from '../screens/outcome/OutcomeScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { SubscriptionScreen } from '../screens/billing/SubscriptionScreen';
import { RejectionsScreen } from '../screens/rejections/RejectionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedOut = useSessionStatus() === 'signedOut';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedOut ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Coaching" component={CoachingScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Lock" component={LockScreen} />
          <Stack.Screen
            name="DecisionDetail"
            component={DecisionDetailScreen}
          />
          <Stack.Screen name="Rejections" component={RejectionsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          {/* Not native modals, which iOS would draw above sheets and toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="Outcome" component={OutcomeScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Group navigationKey={isSignedOut ? 'signedOut' : 'signedIn'}>
        <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
