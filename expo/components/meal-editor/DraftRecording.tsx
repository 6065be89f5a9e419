import type { ReactNode } from 'react';

import { appendTranscript } from '@/components/voice/append-transcript';
import { RecordingPlayer } from '@/components/voice/RecordingPlayer';
import { useRuntime } from '@/providers/contexts';

import { useEditor } from './editor-context';

export function DraftRecording(): ReactNode {
  const { fileStorage } = useRuntime().services;
  const recordingUri = useEditor((state) => state.form.untranscribedRecordingUri);
  const updateForm = useEditor((state) => state.updateForm);
  if (!recordingUri) {
    return null;
  }

  function replaceWithTranscript(transcript: string): void {
    updateForm((form) => ({
      inputText: appendTranscript(form.inputText, transcript),
      untranscribedRecordingUri: null,
    }));
  }

  return (
    <RecordingPlayer
      uri={fileStorage.resolveUri(recordingUri)}
      onTranscript={replaceWithTranscript}
    />
  );
}
