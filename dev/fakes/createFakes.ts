import { createFakeBilling } from './createFakeBilling';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeDevice } from './createFakeDevice';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePush } from './createFakePush';
import { createFakeRecorder } from './createFakeRecorder';
import { createFakeSharing } from './createFakeSharing';

export type Fakes = ReturnType<typeof createFakes>;

/** Each fake has a JSON `state` store, which the dev panel and tests read and set. */
export function createFakes() {
  return {
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    device: createFakeDevice(),
    haptics: createFakeHaptics(),
    localNotifications: createFakeLocalNotifications(),
    network: createFakeNetwork(),
    push: createFakePush(),
    recorder: createFakeRecorder(),
    sharing: createFakeSharing(),
  };
}
