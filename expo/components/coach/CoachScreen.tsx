import type { Profile } from '@miska/core/profiles/profile';
import type { ReactNode } from 'react';

import { useProfiles } from '@/hooks/profiles';
import { useActiveProfile } from '@/providers/contexts';

import { Conversation } from './Conversation';
import { useQuestionDraft } from './use-question-draft';

/** Stays mounted while another profile is active, so a typed or pending question survives a switch. */
function ProfileCoach({ profile }: { profile: Profile }): ReactNode {
  const draft = useQuestionDraft(profile);
  const isActive = useActiveProfile().id === profile.id;
  return isActive && <Conversation profile={profile} draft={draft} />;
}

export function CoachScreen(): ReactNode {
  return useProfiles().map((profile) => <ProfileCoach key={profile.id} profile={profile} />);
}
