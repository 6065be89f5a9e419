import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/providers/contexts';
import type { Photo, PhotoSource } from '@/services/photos/photo-picker';

export interface PhotoPickerControls {
  pickPhoto: (source: PhotoSource) => void;
  isPicking: boolean;
  isPermissionDenied: boolean;
  hasFailed: boolean;
}

export function usePhotoPicker(onPhoto: (photo: Photo) => void): PhotoPickerControls {
  const { photoPicker } = useRuntime().services;

  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess(result) {
      if (result.status === 'picked') {
        onPhoto(result.photo);
      }
    },
    meta: { hasOwnErrorHandling: true },
  });

  return {
    pickPhoto: mutate,
    isPicking: isPending,
    isPermissionDenied: data?.status === 'permissionDenied',
    hasFailed: isError,
  };
}
