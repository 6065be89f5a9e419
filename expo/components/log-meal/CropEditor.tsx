import {
  CROP_CORNERS,
  type CropArea,
  type CropOffset,
  moveCropArea,
  resizeCropArea,
} from '@miska/core/photos/crop-area';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { darkColors, lightColors } from '@/design-system/colors';
import { Column } from '@/design-system/Layout';
import { TOUCH_TARGET_SIZE } from '@/design-system/tokens';
import type { PixelSize } from '@/services/photos/photo-geometry';
import type { Photo } from '@/services/photos/photo-picker';

import { CropHandle } from './CropHandle';
import { DragTarget } from './DragTarget';
import { InputPhoto } from './InputPhoto';

interface CropEditorProps {
  photo: Photo;
  area: CropArea;
  onChange: (area: CropArea) => void;
}

/** Leaves room for half a handle on every side. */
function fitPhoto(photo: PixelSize, bounds: PixelSize): PixelSize {
  const scale = Math.min(
    (bounds.width - TOUCH_TARGET_SIZE) / photo.width,
    (bounds.height - TOUCH_TARGET_SIZE) / photo.height,
  );
  return { width: photo.width * scale, height: photo.height * scale };
}

export function CropEditor({ photo, area, onChange }: CropEditorProps): ReactNode {
  const [bounds, setBounds] = useState<PixelSize>(useWindowDimensions());
  const { width, height } = fitPhoto(photo, bounds);
  const scrimWidths = {
    borderLeftWidth: area.left * width,
    borderTopWidth: area.top * height,
    borderRightWidth: (1 - area.right) * width,
    borderBottomWidth: (1 - area.bottom) * height,
  };

  function toOffset(deltaX: number, deltaY: number): CropOffset {
    return { x: deltaX / width, y: deltaY / height };
  }

  return (
    <Column
      flex={1}
      align="center"
      justify="center"
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <View>
        <View style={styles.photoFrame}>
          <InputPhoto uri={photo.uri} style={{ width, height }} />
          <View style={[StyleSheet.absoluteFill, styles.scrim, scrimWidths]}>
            <DragTarget
              onDrag={(...delta) => onChange(moveCropArea(area, toOffset(...delta)))}
              style={styles.area}
            />
          </View>
        </View>
        {CROP_CORNERS.map((corner) => (
          <CropHandle
            key={corner.name}
            corner={corner}
            position={{ left: area[corner.xEdge] * width, top: area[corner.yEdge] * height }}
            onDrag={(...delta) => onChange(resizeCropArea(area, corner, toOffset(...delta)))}
          />
        ))}
      </View>
    </Column>
  );
}

// The scrim and the outline lie on the photo, so they are the same in both themes.
const styles = StyleSheet.create({
  photoFrame: { margin: TOUCH_TARGET_SIZE / 2 },
  scrim: { borderColor: darkColors.scrim },
  area: { flex: 1, borderWidth: 2, borderColor: lightColors.card },
});
