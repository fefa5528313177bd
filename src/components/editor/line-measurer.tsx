import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasurementRequest } from '@/hooks/editor/use-line-scrolling';
import { positionChunks } from '@/lib/editor/line-geometry';

import { AppText } from '../ui/app-text';

interface Props {
  request: MeasurementRequest;
}

/** Lays out invisible text with the width and font of the input, and reports the `top` and `height` of each chunk. */
export function LineMeasurer({ request: { chunks, onMeasured } }: Props): ReactNode {
  const heightsRef = useRef<number[]>([]);

  function recordHeight(chunkIndex: number, height: number): void {
    heightsRef.current[chunkIndex] = height;
    if (chunks.every((_chunk, index) => heightsRef.current[index] > 0))
      onMeasured(positionChunks(chunks, heightsRef.current));
  }

  return (
    <View aria-hidden style={styles.measurer}>
      {chunks.map((chunk, chunkIndex) => (
        <AppText
          key={chunk.firstLineIndex}
          testID="measured-lines"
          variant="editor"
          textBreakStrategy="simple"
          onLayout={(event) => recordHeight(chunkIndex, event.nativeEvent.layout.height)}
        >
          {chunk.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  measurer: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
