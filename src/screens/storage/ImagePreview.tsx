import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import type { Size } from './imageZoom';
import { useImageZoom } from './useImageZoom';

interface ImagePreviewProps {
  uri: string;
  name: string;
  /** Called when the file cannot be decoded. */
  onError: () => void;
}

export function ImagePreview({ uri, name, onError }: ImagePreviewProps) {
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const { gesture, animatedStyle } = useImageZoom(imageSize ?? viewport, viewport);

  useEffect(() => {
    // The load event reports the size after downsampling. A failure here also reaches the image's onError.
    Image.getSize(
      uri,
      (width, height) => setImageSize({ width, height }),
      () => setImageSize(null),
    );
  }, [uri]);

  return (
    <View style={styles.container}>
      <Card isPadded={false} style={styles.fill}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={styles.fill}
            onLayout={event => setViewport(event.nativeEvent.layout)}
          >
            <Animated.View style={[styles.fill, animatedStyle]}>
              <Image
                accessible
                aria-label={name}
                source={{ uri }}
                resizeMode="contain"
                onError={onError}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Card>
      <View style={styles.captions}>
        <AppText variant="captionMedium">
          {imageSize && `${formatCount(imageSize.width)} × ${formatCount(imageSize.height)} px`}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Pinch or double-tap to zoom
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
