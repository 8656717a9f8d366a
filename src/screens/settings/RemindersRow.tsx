import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { useServices } from '../../context/ServicesContext';
import { useDispatch } from '../../hooks/useDispatch';
import { useLocalState } from '../../hooks/useLocalState';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { LocalState } from '../../storage/localDatabase';
import { LAYOUT } from '../../theme/layout';

/** Before the first sync there is no user record, and the choice is only in the outbox. */
function selectNotificationsOn({ records, outbox }: LocalState): boolean {
  return outbox.reduce(
    (isOn, mutation) =>
      mutation.type === 'updateUser' ? mutation.notificationsOn ?? isOn : isOn,
    records.user?.notificationsOn ?? true,
  );
}

export function RemindersRow() {
  const { device, haptics } = useServices();
  const dispatch = useDispatch();
  const { status, wasAsked, request } = useNotificationPermission();
  // Android reports a permanent refusal as `denied` until it is asked again.
  const isRefused = status === 'blocked' || (status === 'denied' && wasAsked);
  const isOn = useLocalState(selectNotificationsOn) && !isRefused;

  function setNotificationsOn(notificationsOn: boolean) {
    dispatch({ type: 'updateUser', notificationsOn });
  }

  /** The switch turns on by itself once the user has allowed notifications there. */
  function openSystemSettings() {
    setNotificationsOn(true);
    device.openSettings();
  }

  function toggleReminders() {
    haptics.trigger('selection');
    if (isOn) {
      setNotificationsOn(false);
    } else if (status === 'blocked') {
      openSystemSettings();
    } else {
      request(undefined, {
        onSuccess: answer => setNotificationsOn(answer === 'granted'),
      });
    }
  }

  return (
    <>
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon="bell-outline"
        title="Deadline reminders"
        accessory={<SwitchIndicator isOn={isOn} />}
        onPress={toggleReminders}
      />
      {isRefused && (
        <View style={styles.notice}>
          <Banner
            tone="neutral"
            icon="bell-off-outline"
            message="Blocked on this phone"
            action={{ label: 'Open Settings', onPress: openSystemSettings }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: LAYOUT.gap },
});
