import { AppText } from '../../../components/AppText';

/** A quiet line above the composer. */
export function Hint({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      color="captionText"
      align="center"
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </AppText>
  );
}
