import { cleanText } from '@miska/core/input/text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { Button } from '@/design-system/Button';

import { useEditor } from './editor-context';

interface EstimateButtonProps {
  isPending: boolean;
  onEstimate: () => void;
}

/** The AI takes no audio, and only the user knows whether the text covers the recording. */
export function EstimateButton({ isPending, onEstimate }: EstimateButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasText = useEditor(({ form }) => cleanText(form.inputText) !== '');
  const hasPhoto = useEditor(({ meal }) => meal.photoUri !== null);
  const recordingUri = useEditor(({ form }) => form.untranscribedRecordingUri);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): void {
    setIsDialogVisible(false);
    onEstimate();
  }

  return (
    <>
      <Button
        label={t('ai.estimate')}
        icon={Sparkles}
        variant="secondary"
        isDisabled={!hasText && !hasPhoto}
        isLoading={isPending}
        onPress={recordingUri ? () => setIsDialogVisible(true) : onEstimate}
      />
      {isDialogVisible && (
        <ConfirmDialog
          title={t('mealEditor.untranscribed.title')}
          text={t('mealEditor.untranscribed.text')}
          confirmLabel={t('mealEditor.untranscribed.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
