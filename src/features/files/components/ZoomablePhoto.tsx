import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { FileReference } from '../services/loadFile';
import { useFileState } from '../viewmodels/useFileState';
import { useZoomGesture } from '../viewmodels/useZoomGesture';
import { FilePreview } from './FileImage';

interface Props {
  file: FileReference;
  onSwipe(direction: 1 | -1): void;
}

/** Shows the thumbnail until the full photo has loaded, which offline may be never. */
export function ZoomablePhoto({ file, onSwipe }: Props): ReactNode {
  const thumbnail = useFileState(file, 'thumbnail');
  const full = useFileState(file, 'full');
  const { gesture, scale, offset } = useZoomGesture(onSwipe);
  const state = full.status === 'ready' ? full : thumbnail;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        {state.status === 'ready' ? (
          <Animated.Image
            source={{ uri: state.uri }}
            resizeMode="contain"
            style={[
              StyleSheet.absoluteFill,
              { transform: [...offset.getTranslateTransform(), { scale }] },
            ]}
          />
        ) : (
          <FilePreview state={state} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
