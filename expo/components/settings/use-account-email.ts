import { useAccount } from '@/hooks/account';

/** Returns `undefined` for an Apple account with no email address, whose `authUserId` is opaque. */
export function useAccountEmail(): string | undefined {
  const { authUserId } = useAccount();
  return authUserId.includes('@') ? authUserId : undefined;
}
