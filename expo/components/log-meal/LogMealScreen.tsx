import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MealTypePicker } from '@/components/meals/MealTypePicker';
import { useVoiceCapture } from '@/components/voice/use-voice-capture';
import { Column } from '@/design-system/Layout';
import { SegmentedControl } from '@/design-system/SegmentedControl';
import { useHasLargeFont } from '@/design-system/use-has-large-font';
import { useCalendar } from '@/hooks/calendar';
import { usePreference, useSetPreferences } from '@/hooks/preferences';
import { useActiveProfile, useFormatter } from '@/providers/contexts';
import { runInBackground } from '@/session/run-in-background';

import { AttachedRecording } from './AttachedRecording';
import { LogMealFooter } from './LogMealFooter';
import { PhotoTab } from './PhotoTab';
import { TextTab } from './TextTab';
import { useInputDraft } from './use-input-draft';
import { type LogMealTab, useMealInput } from './use-meal-input';
import { useMealSubmission } from './use-meal-submission';
import { useOnBackground } from './use-on-background';
import { VoiceTab } from './VoiceTab';

const TABS: LogMealTab[] = ['photo', 'text', 'voice'];

export function LogMealScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const profile = useActiveProfile();
  const { selectedDate, today } = useCalendar();
  const tab = usePreference('lastLogMealTab');
  const setPreferences = useSetPreferences();
  const hasLargeFont = useHasLargeFont();

  const input = useMealInput(tab);
  const capture = useVoiceCapture(input);
  const { storeDraft, discardStoredDraft, hasUnstoredInput } = useInputDraft(input);
  const submission = useMealSubmission(input, storeDraft);
  const [isSuggestionLogged, setIsSuggestionLogged] = useState(false);

  useOnBackground(() => {
    if (hasUnstoredInput && !submission.isBusy && !isSuggestionLogged) {
      runInBackground(storeDraft);
    }
  });

  function selectTab(lastLogMealTab: LogMealTab): void {
    capture.stopCapture();
    setPreferences({ lastLogMealTab });
  }

  function handleSuggestionLogged(): void {
    discardStoredDraft();
    setIsSuggestionLogged(true);
  }

  const footer = (
    <LogMealFooter
      submission={submission}
      isInputEmpty={input.isEmpty}
      isCapturingVoice={capture.isCapturing}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('logMeal.title')}
          subtitle={`${profile.name} · ${formatDay(selectedDate, today)}`}
        />
      }
      // At a large font size, a pinned footer and the keyboard would cover the field.
      footer={!hasLargeFont && footer}
    >
      <Column
        gap="lg"
        aria-hidden={submission.isBusy}
        style={[styles.form, submission.isBusy && styles.lockedForm]}
      >
        <SegmentedControl
          label={t('logMeal.inputMethod')}
          options={TABS.map((value) => ({ value, label: t(`logMeal.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
        {tab === 'photo' && <PhotoTab input={input} />}
        {tab === 'text' && <TextTab input={input} onSuggestionLogged={handleSuggestionLogged} />}
        {tab === 'voice' && <VoiceTab input={input} capture={capture} />}
        <AttachedRecording input={input} />
        <MealTypePicker value={input.type} onChange={input.setType} />
      </Column>
      {hasLargeFont && footer}
      <ConsentSheet {...submission.consentSheetProps} />
      <UnsavedChangesGuard
        hasChanges={(hasUnstoredInput || capture.isCapturing) && !submission.isBusy}
        isFinished={isSuggestionLogged}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  // An edit during the request would be in neither the draft nor the estimate.
  lockedForm: { opacity: 0.6, pointerEvents: 'none' },
});
