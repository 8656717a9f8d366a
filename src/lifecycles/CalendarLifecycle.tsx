export function CalendarLifecycle() {
  return null;
}
