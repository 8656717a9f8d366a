import { visitBilling } from './billing';
import { visitCoaching, visitVoice } from './coaching';
import {
  visitDecision,
  visitLock,
  visitOutcome,
  visitSchedule,
} from './decision';
import { visitFirstLaunch } from './firstLaunch';
import type { Journey } from './journey';
import { visitLongestText } from './longestText';
import { visitFirstPull, visitRecovery } from './recovery';
import { visitEmailSignIn, visitSettings } from './settings';
import { visitTabs } from './tabs';

/** The app's screens and states, for the accessibility test and `npm run screenshots`. */
export const JOURNEYS: Record<string, Journey> = {
  'first-launch': visitFirstLaunch,
  tabs: visitTabs,
  coaching: visitCoaching,
  voice: visitVoice,
  lock: visitLock,
  decision: visitDecision,
  schedule: visitSchedule,
  outcome: visitOutcome,
  'longest-text': visitLongestText,
  billing: visitBilling,
  settings: visitSettings,
  'email-sign-in': visitEmailSignIn,
  'first-pull': visitFirstPull,
  recovery: visitRecovery,
};
