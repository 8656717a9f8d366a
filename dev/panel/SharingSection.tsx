import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { SectionLabel } from '../../src/components/SectionLabel';
import type { Fakes } from '../fakes/createFakes';
import { useEnvironment } from './EnvironmentContext';

const MAX_PREVIEW_LENGTH = 1500;

export function SharingSection() {
  const { sharing } = useEnvironment().fakes;
  return sharing ? <SharedContent state={sharing.state} /> : null;
}

function SharedContent({ state }: { state: Fakes['sharing']['state'] }) {
  const { sharedText, sharedFile, copiedText } = useStore(state);
  const isEmpty = !sharedText && !sharedFile && !copiedText;
  return (
    <>
      <SectionLabel
        label="Last shared or copied"
        value={isEmpty ? 'Nothing yet' : undefined}
      />
      {sharedText ? <Preview label="Shared text" text={sharedText} /> : null}
      {copiedText ? <Preview label="Clipboard" text={copiedText} /> : null}
      {sharedFile && (
        <Preview
          label={`${
            sharedFile.name
          }, ${sharedFile.content.length.toLocaleString()} characters`}
          text={sharedFile.content}
        />
      )}
    </>
  );
}

function Preview({ label, text }: { label: string; text: string }) {
  return (
    <Card>
      <AppText variant="caption" weight="semiBold">
        {label}
      </AppText>
      <AppText selectable variant="caption" color="secondaryText">
        {text.slice(0, MAX_PREVIEW_LENGTH)}
        {text.length > MAX_PREVIEW_LENGTH ? '…' : ''}
      </AppText>
    </Card>
  );
}
