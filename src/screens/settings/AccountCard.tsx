import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useClient } from '../../context/ClientContext';
import { useUser } from '../../hooks/useRecords';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import { AddEmailCard } from '../account/AddEmailCard';
import { SignInRequiredCard } from '../account/SignInRequiredCard';
import { SignOutSheet } from '../account/SignOutSheet';

export function AccountCard() {
  const { session } = useClient();
  const email = useUser()?.email;
  if (useSessionStatus() === 'signInRequired') {
    return (
      <>
        <SignInRequiredCard />
        {email ? <LinkedAccountRows email={email} /> : null}
      </>
    );
  }
  // Just after a sign-in, the user's record has not arrived yet.
  if (email || !session.isAnonymous()) {
    return <LinkedAccountRows email={email ?? 'Loading your account…'} />;
  }
  return (
    <AddEmailCard description="Add an e-mail and your decisions survive a reinstall or a new phone." />
  );
}

function LinkedAccountRows({ email }: { email: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CardGroup>
        <ListRow icon="email-outline" title={email} subtitle="E-mail sign-in" />
        <ListRow
          icon="logout"
          title="Sign out"
          accessory={null}
          onPress={() => setIsSheetOpen(true)}
        />
      </CardGroup>
      <SignOutSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out?"
        description="Your record leaves this phone and stays in your account. Sign in with the same address to get it back."
        confirmLabel="Sign out"
      />
    </>
  );
}
