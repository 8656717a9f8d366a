import { useEffect, useMemo, useRef } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useUser } from '../../hooks/useRecords';
import { type DeviceField, getDeviceReportKey } from '../../sync/deviceReports';

/**
 * Sends this device's `value` of a user field when it changed here, or the server has none.
 * Another device's value is left alone, or the two would overwrite each other for ever.
 */
export function useDeviceReport(field: DeviceField, value: string | null) {
  const dispatch = useDispatch();
  const user = useUser();
  const userId = user?.id;
  const serverValue = user?.[field];
  const [report, setReport] = useLocalValue(getDeviceReportKey(field));
  // A server without APNs keys stores no token, so each value is offered once per launch.
  const offeredRef = useRef<object>(null);
  const current = useMemo(
    () => (userId && value ? { userId, value } : null),
    [userId, value],
  );

  useEffect(() => {
    if (!current || offeredRef.current === current) {
      return;
    }
    const hasChanged =
      report?.userId !== current.userId || report.value !== current.value;
    if (serverValue === current.value) {
      offeredRef.current = current;
      if (hasChanged) {
        setReport(current);
      }
    } else if (hasChanged || serverValue === null) {
      offeredRef.current = current;
      dispatch({ type: 'updateUser', [field]: current.value }).then(
        isStored => isStored && setReport(current),
      );
    }
  }, [current, dispatch, field, report, serverValue, setReport]);
}
