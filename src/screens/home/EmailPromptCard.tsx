export function EmailPromptCard() {
  return null;
}
