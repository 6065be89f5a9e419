import type { Profile } from '@miska/core/profiles/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { ScreenFrame } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useCoachThread } from '@/hooks/coach-messages';

import { ClearThreadButton } from './ClearThreadButton';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import type { QuestionDraft } from './use-question-draft';

interface ConversationProps {
  profile: Profile;
  draft: QuestionDraft;
}

export function Conversation({ profile, draft }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const { messages, loadEarlierMessages } = useCoachThread(profile.id);
  const hasMessages = messages.length > 0;

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('common.tabs.coach')}
          subtitle={profile.name}
          trailing={
            hasMessages && <ClearThreadButton profile={profile} isDisabled={draft.isPending} />
          }
        />
      }
    >
      {/* Needs no offset: its position is relative to `ScreenFrame`, which starts at y = 0. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {hasMessages || draft.isPending ? (
          <MessageList
            messages={messages}
            pendingQuestion={draft.isPending ? draft.text : null}
            onLoadEarlier={loadEarlierMessages}
          />
        ) : (
          <EmptyThread hasStarters={draft.text === ''} onAsk={draft.sendQuestion} />
        )}
        <Composer draft={draft} />
      </KeyboardAvoidingView>
      <ConsentSheet {...draft.consentSheetProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
