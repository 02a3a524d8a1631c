import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 24;
const JUMP_BUTTON_DISTANCE = 160;

/**
 * Keeps a list at its end while it grows, until the user scrolls back.
 * FlashList's own autoscroll skips growth within 100 ms of a scroll event, so
 * it falls behind a reply whose deltas arrive every 50 ms.
 */
export const useFollowLatest = () => {
  const listRef = useRef(null);
  const scrollState = useRef({
    isFollowing: true,
    offset: 0,
    contentHeight: 0,
    viewportHeight: 0,
  }).current;
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const jumpToLatest = useCallback(() => {
    scrollState.isFollowing = true;
    setIsFarFromEnd(false);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [scrollState]);

  const getDistanceToEnd = () =>
    scrollState.contentHeight - scrollState.viewportHeight - scrollState.offset;

  const updateJumpButton = () =>
    setIsFarFromEnd(
      !scrollState.isFollowing && getDistanceToEnd() > JUMP_BUTTON_DISTANCE,
    );

  const handleResize = () =>
    scrollState.isFollowing ? jumpToLatest() : updateJumpButton();

  const scrollHandlers = {
    onScroll: ({ nativeEvent }) => {
      const hasMovedBack = nativeEvent.contentOffset.y < scrollState.offset;
      scrollState.offset = nativeEvent.contentOffset.y;
      scrollState.contentHeight = nativeEvent.contentSize.height;
      scrollState.viewportHeight = nativeEvent.layoutMeasurement.height;
      const isAtEnd = getDistanceToEnd() <= END_TOLERANCE;
      if (hasMovedBack && !isAtEnd) {
        scrollState.isFollowing = false;
      } else if (!hasMovedBack && isAtEnd) {
        scrollState.isFollowing = true;
      }
      updateJumpButton();
    },
    onScrollBeginDrag: () => {
      scrollState.isFollowing = false;
    },
    onScrollEndDrag: () => {
      scrollState.isFollowing = getDistanceToEnd() <= END_TOLERANCE;
    },
    onContentSizeChange: (width, height) => {
      scrollState.contentHeight = height;
      handleResize();
    },
    onLayout: handleResize,
  };

  return { listRef, scrollHandlers, isFarFromEnd, jumpToLatest };
};
