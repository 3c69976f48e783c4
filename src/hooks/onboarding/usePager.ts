import { clamp, pick } from "es-toolkit";
import { type RefObject, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, ScrollViewProps } from "react-native";

interface PageSize {
  width: number;
  height: number;
}

interface Pager {
  pageIndex: number;
  /** Undefined until the first layout. */
  pageSize: PageSize | undefined;
  showPage(pageIndex: number): void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Tracks the current page of a horizontal `ScrollView`, whether a swipe or `showPage` changed it. */
export function usePager(pageCount: number): Pager {
  const scrollViewRef = useRef<ScrollView>(null);
  const nearestIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageSize, setPageSize] = useState<PageSize>();
  const pageWidth = pageSize?.width;

  function showPage(index: number): void {
    setPageIndex(index);
    if (pageWidth) scrollViewRef.current?.scrollTo({ x: index * pageWidth });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!pageWidth) return;
    const nearestIndex = clamp(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, pageCount - 1);
    // The first half of a `showPage` animation is still nearest to the previous page.
    if (nearestIndex !== nearestIndexRef.current) setPageIndex(nearestIndex);
    nearestIndexRef.current = nearestIndex;
  }

  return {
    pageIndex,
    pageSize,
    showPage,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onLayout: ({ nativeEvent }) => setPageSize(pick(nativeEvent.layout, ["width", "height"])),
    },
  };
}
