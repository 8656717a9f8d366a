import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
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
      description={`Confirm ${email} with a new code. Your drafts and unsynced changes are kept, and sync once you're back in.`}
    >
      <Button label="Get a new code" isCompact onPress={openSignIn} />
      <ExportButton variant="secondary" />
    </PromptCard>
  );
}

function ExportButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Export my data"
        variant={variant}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <ExportSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function LostIdentityCard({ onSignIn }: { onSignIn(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <PromptCard
      title="This phone lost its account"
      description="Your decisions are still here, but they no longer sync. Export them first: signing in replaces them with the record of that e-mail address."
    >
      <ExportButton variant="primary" />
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
        onPress={() => setIsConfirming(true)}
      />

      <SignOutSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Start fresh?"
        description="Every decision on this phone is erased for good. Export your data first if you want to keep it."
        confirmLabel="Erase and start fresh"
      />
    </PromptCard>
  );
}
