import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { buildUserKey } from '../storage/valueKeys';
import { useLocalValue } from './useLocalValue';

const QUERY_KEY = ['notificationPermission'];
const WAS_ASKED_KEY = buildUserKey<boolean>('wasNotificationPermissionAsked');

/** `status` is undefined until it is read, and is read again on return to the foreground. */
export function useNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const [wasAsked = false, setWasAsked] = useLocalValue(WAS_ASKED_KEY);
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  });
  const { mutate: request } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess(answer) {
      queryClient.setQueryData(QUERY_KEY, answer);
      setWasAsked(true);
    },
  });
  return { status, wasAsked, request };
}
