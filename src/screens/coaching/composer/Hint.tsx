import { AppText } from '../../../components/AppText';

/** A quiet line above the composer. */
export function Hint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="captionText" align="center">
      {text}
    </AppText>
  );
}
