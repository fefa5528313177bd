import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import {
  findLineIndexAtOffset,
  sliceThroughLine,
  splitIntoLineChunks,
  type LineChunk,
  type MeasuredChunk,
} from '@/lib/editor/line-geometry';
import { useAppStore } from '@/store/app-store';

// iOS rounds each height up to a pixel, so the offset of a line is summed from few chunks.
// Finding the line at an offset interpolates within a chunk, and needs many.
const COARSE_CHUNK_COUNT = 16;
const FINE_CHUNK_COUNT = 150;

export interface MeasurementRequest {
  id: number;
  chunks: LineChunk[];
  onMeasured: (chunks: MeasuredChunk[]) => void;
}

export interface LineScrolling {
  /** Each request needs a `LineMeasurer` with the width of the input. */
  measurementRequests: MeasurementRequest[];
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  /** Resolves to the position of the line. */
  scrollToLine: (lineIndex: number, topMargin?: number) => Promise<MeasuredChunk>;
  scrollCaretIntoView: (caretOffset: number) => Promise<void>;
  findTopLineIndex: () => Promise<number>;
}

/** Scrolls the editor by source line. A text input reports no line geometry, so hidden text is measured. */
export function useLineScrolling(noteId: string, scrollViewRef: RefObject<ScrollView | null>): LineScrolling {
  const { drafts } = useAppStore();
  const [measurementRequests, setMeasurementRequests] = useState<MeasurementRequest[]>([]);
  const requestCountRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  function measureText(text: string, maxChunkCount: number): Promise<MeasuredChunk[]> {
    requestCountRef.current += 1;
    const id = requestCountRef.current;
    return new Promise((resolve) => {
      function handleMeasured(chunks: MeasuredChunk[]): void {
        setMeasurementRequests((requests) => requests.filter((request) => request.id !== id));
        resolve(chunks);
      }
      setMeasurementRequests((requests) => [
        ...requests,
        { id, chunks: splitIntoLineChunks(text, maxChunkCount), onMeasured: handleMeasured },
      ]);
    });
  }

  async function measureLastLine(text: string): Promise<MeasuredChunk> {
    const chunks = await measureText(text, COARSE_CHUNK_COUNT);
    return chunks[chunks.length - 1];
  }

  async function scrollToLine(lineIndex: number, topMargin = 0): Promise<MeasuredChunk> {
    const line = await measureLastLine(sliceThroughLine(drafts.getDraftBody(noteId), lineIndex));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, line.top - topMargin), animated: false });
    return line;
  }

  async function scrollCaretIntoView(caretOffset: number): Promise<void> {
    const line = await measureLastLine(drafts.getDraftBody(noteId).slice(0, caretOffset));
    const caretBottom = line.top + line.height;
    const minScrollOffset = caretBottom + SPACING.xxl - viewportHeightRef.current;
    const maxScrollOffset = caretBottom - SPACING.xxl;
    const y = Math.max(0, minScrollOffset, Math.min(scrollOffsetRef.current, maxScrollOffset));
    if (y !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y });
  }

  async function findTopLineIndex(): Promise<number> {
    const scrollOffset = scrollOffsetRef.current;
    if (scrollOffset <= 0) return 0;
    // Even at the smallest system text size, no line is shorter than this.
    const maxLineIndex = Math.ceil(scrollOffset / TEXT_STYLES.editor.fontSize);
    const chunks = await measureText(
      sliceThroughLine(drafts.getDraftBody(noteId), maxLineIndex),
      FINE_CHUNK_COUNT,
    );
    return findLineIndexAtOffset(chunks, scrollOffset);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return {
    measurementRequests,
    handleScroll,
    handleViewportLayout,
    scrollToLine,
    scrollCaretIntoView,
    findTopLineIndex,
  };
}
