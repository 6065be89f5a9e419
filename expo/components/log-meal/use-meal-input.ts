import { cleanText } from '@miska/core/input/text';
import type { Meal } from '@miska/core/meals/meal';
import type { MealType } from '@miska/core/meals/meal-type';
import { type Dispatch, type SetStateAction, useState } from 'react';

import { useCurrentMealType } from '@/hooks/current-meal-type';
import type { Photo } from '@/services/photos/photo-picker';
import type { Preferences } from '@/stores/preferences-store';

import { type InputFile, useInputFile } from './use-input-file';

export type LogMealTab = Preferences['lastLogMealTab'];

/** One input that all tabs edit: `text` is the description, the photo's note and the transcript. */
export interface MealInput {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
  photo: (Photo & InputFile) | null;
  setPhoto: (photo: Photo | null) => void;
  recording: InputFile | null;
  setRecordingUri: (temporaryUri: string | null) => void;
  type: MealType;
  setType: (type: MealType) => void;
  /** `text` as a draft stores it. */
  inputText: string | null;
  source: Meal['source'];
  isEmpty: boolean;
  /** What the recording says is not in the text yet. */
  hasUntranscribedRecording: boolean;
  /** Changes with the text, the photo or the recording, but not when a file is imported. */
  contentKey: string;
}

interface CapturedAudio {
  uri: string;
  inputTextAtCapture: string | null;
}

export function useMealInput(tab: LogMealTab): MealInput {
  const [text, setText] = useState('');
  const [type, setType] = useState(useCurrentMealType());
  const [pickedPhoto, setPhoto] = useState<Photo | null>(null);
  const [audio, setAudio] = useState<CapturedAudio | null>(null);
  const photoFile = useInputFile(pickedPhoto?.uri ?? null);
  const recording = useInputFile(audio?.uri ?? null);

  const photo = pickedPhoto && photoFile && { ...pickedPhoto, ...photoFile };
  const inputText = cleanText(text) || null;
  const isEmpty = !inputText && !photo && !recording;
  const hasUntranscribedRecording =
    audio !== null && (inputText === null || inputText === audio.inputTextAtCapture);

  function setRecordingUri(uri: string | null): void {
    setAudio(uri === null ? null : { uri, inputTextAtCapture: inputText });
  }

  function getSource(): Meal['source'] {
    if (isEmpty) {
      return 'manual';
    }
    if (photo) {
      return 'photo';
    }
    return recording || tab === 'voice' ? 'voice' : 'text';
  }

  return {
    text,
    setText,
    photo,
    setPhoto,
    recording,
    setRecordingUri,
    type,
    setType,
    inputText,
    source: getSource(),
    isEmpty,
    hasUntranscribedRecording,
    contentKey: JSON.stringify([inputText, pickedPhoto?.uri, audio?.uri]),
  };
}
