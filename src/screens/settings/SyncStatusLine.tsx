export function SyncStatusLine() {
  return null;
}
