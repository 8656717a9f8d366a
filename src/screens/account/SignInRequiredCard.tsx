import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { useUser } from '../../hooks/useRecords';
import { ExportSheet } from '../settings/ExportSheet';
import { PromptCard } from './PromptCard';
import { SignOutSheet } from './SignOutSheet';

/** The next steps for a device that the server no longer accepts. */
export function SignInRequiredCard() {
  const navigation = useNavigation();
  const email = useUser()?.email;
  const openSignIn = () => navigation.navigate('EmailAddress');
  if (!email) {
    return <LostIdentityCard onSignIn={openSignIn} />;
  }
  return (
    <PromptCard
      title="Sign in again to sync"
      description={`Confirm ${email} with a new code. Everything on this phone is kept, and syncs once you are back in.`}
    >
      <Button label="Get a new code" isCompact onPress={openSignIn} />
    </PromptCard>
  );
}

function LostIdentityCard({ onSignIn }: { onSignIn(): void }) {
  const [openSheet, setOpenSheet] = useState<'export' | 'reset' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <PromptCard
      title="This phone lost its account"
      description="Your decisions are still here, but they no longer sync. Export them first: signing in replaces them with the record of that e-mail address."
    >
      <Button
        label="Export my data"
        isCompact
        onPress={() => setOpenSheet('export')}
      />
      <Button
        label="Sign in with e-mail"
        variant="secondary"
        isCompact
        onPress={onSignIn}
      />
      <Button
        label="Start fresh"
        variant="plain"
        isCompact
        onPress={() => setOpenSheet('reset')}
      />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
      <SignOutSheet
        isOpen={openSheet === 'reset'}
        onClose={closeSheet}
        title="Start fresh?"
        description="Every decision on this phone is erased for good. Export your data first if you want to keep it."
        confirmLabel="Erase and start fresh"
      />
    </PromptCard>
  );
}
