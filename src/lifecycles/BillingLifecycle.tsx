export function BillingLifecycle() {
  return null;
}
