export function TaskSuggestionLifecycle() {
  return null;
}
