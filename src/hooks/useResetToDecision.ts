import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that shows a decision's screen directly above the tabs, so Back leads there. */
export function useResetToDecision(decisionId: string) {
  const navigation = useNavigation();
  return (name: 'DecisionDetail' | 'Coaching') =>
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name, params: { decisionId } }],
      }),
    );
}
