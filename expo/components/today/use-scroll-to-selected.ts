import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

interface ScrollToSelected {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** `layout` is relative to the scroll view's content. */
  storeItemLayout: (id: string, layout: LayoutRectangle) => void;
}

/** Scrolls a horizontal `ScrollView` by the minimum that shows the whole item of `selectedId`. */
export function useScrollToSelected(selectedId: string): ScrollToSelected {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [layoutsById, setLayoutsById] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layoutsById[selectedId];

  useEffect(() => {
    if (selectedLayout && viewportWidth > 0) {
      const minOffset = selectedLayout.x + selectedLayout.width - viewportWidth;
      const x = Math.min(Math.max(offsetRef.current, minOffset), selectedLayout.x);
      scrollRef.current?.scrollTo({ x });
    }
  }, [selectedLayout, viewportWidth]);

  return {
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: (event) => setViewportWidth(event.nativeEvent.layout.width),
      onScroll: (event) => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      },
    },
    storeItemLayout: (id, layout) => setLayoutsById((layouts) => ({ ...layouts, [id]: layout })),
  };
}
