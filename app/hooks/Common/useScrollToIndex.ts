import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

const RETRY_DELAY_MS = 100;

/** Scrolls a list whose rows vary in height. Pass `listRef` and `handleScrollFailure` to it. */
export function useScrollToIndex<Row>(rowCount: number) {
  const listRef = useRef<FlatList<Row>>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // FlatList throws for an index beyond its rows, so a retry must not outlive `rowCount`.
  useEffect(() => () => clearTimeout(retryTimer.current), [rowCount]);

  function scrollToIndex(index: number) {
    if (index < rowCount) listRef.current?.scrollToIndex({ index, animated: false });
  }

  /** A distant row is reached by approaching it until it is measured. */
  function handleScrollFailure(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    listRef.current?.scrollToOffset({ offset, animated: false });
    clearTimeout(retryTimer.current);
    retryTimer.current = setTimeout(() => scrollToIndex(failure.index), RETRY_DELAY_MS);
  }

  return { listRef, scrollToIndex, handleScrollFailure };
}
