import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  DecisionType: undefined;
};

type DecisionParams = { decisionId: string };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A new decision has an id before it has a record. */
  Coaching: DecisionParams;
  Conversation: DecisionParams;
  Lock: DecisionParams;
  DecisionDetail: DecisionParams;
  Outcome: DecisionParams;
  /** `next` is where the user continues after a purchase. */
  Paywall: { next: 'newDecision' | 'previousScreen' };
  Settings: undefined;
  Subscription: undefined;
  DeleteAccount: undefined;
  EmailAddress: undefined;
  EmailCode: { email: string };
  Rejections: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
