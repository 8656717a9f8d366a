import type { ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import type { PurchaseNotice } from './usePurchaseFlow';

const BANNERS: Record<PurchaseNotice, ComponentProps<typeof Banner>> = {
  offline: {
    icon: 'cloud-off-outline',
    message: 'Offline: the store needs a connection.',
  },
  signInRequired: {
    message:
      'Sign in again in Settings first, so that Pro reaches your account.',
  },
  pending: {
    icon: 'clock-outline',
    message:
      'Your purchase is waiting for approval. Pro starts as soon as the store confirms it.',
  },
  cancelled: {
    tone: 'neutral',
    icon: 'information-outline',
    message: "Purchase cancelled. You weren't charged.",
  },
  purchaseFailed: {
    tone: 'error',
    message:
      "The store couldn't complete the purchase. Try again, or tap Restore if you already subscribe.",
  },
  unverified: {
    icon: 'clock-outline',
    message:
      "You have paid, but we couldn't confirm it yet. We keep trying, and you won't be charged twice.",
  },
  rejected: {
    tone: 'error',
    message:
      "The store didn't confirm this purchase. If you were charged, tap Restore.",
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: 'information-outline',
    message:
      'Nothing to restore: this store account has no active subscription.',
  },
  restoreFailed: {
    tone: 'error',
    message: "Couldn't check your purchases. Try again in a moment.",
  },
};

export function PurchaseBanner({ notice }: { notice: PurchaseNotice }) {
  return <Banner {...BANNERS[notice]} />;
}
