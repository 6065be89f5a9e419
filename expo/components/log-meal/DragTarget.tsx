import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

/** Receives the distance in points from where the drag started. */
export type DragListener = (deltaX: number, deltaY: number) => void;

interface DragTargetProps extends ViewProps {
  /** A drag calls the listener that was set when it started, until it ends. */
  onDrag: DragListener;
}

interface Drag {
  startX: number;
  startY: number;
  listener: DragListener;
}

export function DragTarget({ onDrag, ...viewProps }: DragTargetProps): ReactNode {
  const dragRef = useRef<Drag | null>(null);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragRef.current = { startX: nativeEvent.pageX, startY: nativeEvent.pageY, listener: onDrag };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    drag?.listener(nativeEvent.pageX - drag.startX, nativeEvent.pageY - drag.startY);
  }

  return (
    <View
      {...viewProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    />
  );
}
