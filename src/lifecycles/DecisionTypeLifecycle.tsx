export function DecisionTypeLifecycle() {
  return null;
}
