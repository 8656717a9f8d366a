export function SharingSection() {
  return null;
}
