import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, IconButton } from '../../components/common';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import type { Media } from '../../models/Find';
import { colors, radii, spacing } from '../../styles';
import { MediaMessage } from './MediaMessage';
import { MediaPage } from './MediaPage';

const MAX_HEIGHT_RATIO = 0.48;
const SCROLL_EVENT_INTERVAL_MS = 50;

export function MediaCarousel({ media }: { media: Media[] }): ReactNode {
  const { width, height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const height = Math.min(width, windowHeight * MAX_HEIGHT_RATIO);

  function scrollToPage(pageIndex: number): void {
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }

  return (
    <View style={[styles.carousel, { height }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={event => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {media.map((item, pageIndex) => (
          <View key={item.id} aria-hidden={pageIndex !== index} style={{ width, height }}>
            {/* Only neighbouring pages hold a decoded picture. */}
            {Math.abs(pageIndex - index) <= 1 && (
              <MediaPage media={item} isCurrent={pageIndex === index} />
            )}
          </View>
        ))}
      </ScrollView>
      {media.length === 0 && (
        <MediaMessage icon="image-plus" text="No photos yet. Edit to add one." />
      )}
      {media.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous photo or video"
            variant="onDark"
            isDisabled={index === 0}
            onPress={() => scrollToPage(index - 1)}
          />
          <AppText variant="control" color="textOnDark" isTabular aria-live="polite">
            {index + 1} / {media.length}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next photo or video"
            variant="onDark"
            isDisabled={index === media.length - 1}
            onPress={() => scrollToPage(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { backgroundColor: colors.primaryDark },
  pager: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
