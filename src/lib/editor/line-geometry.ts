/** Consecutive lines that are measured as one text element. */
export interface LineChunk {
  firstLineIndex: number;
  lineCount: number;
  text: string;
}

export interface MeasuredChunk extends LineChunk {
  top: number;
  height: number;
}

function createChunk(lines: string[], firstLineIndex: number): LineChunk {
  // An empty line has no height of its own; a zero-width space gives it one.
  return { firstLineIndex, lineCount: lines.length, text: lines.map((line) => line || '\u200B').join('\n') };
}

/** Splits `text` into at most `maxChunkCount` chunks, plus one for its last line. */
export function splitIntoLineChunks(text: string, maxChunkCount: number): LineChunk[] {
  const lines = text.split('\n');
  const lastLineIndex = lines.length - 1;
  const chunkSize = Math.ceil(lines.length / maxChunkCount);
  const chunks: LineChunk[] = [];
  for (let start = 0; start < lastLineIndex; start += chunkSize) {
    chunks.push(createChunk(lines.slice(start, Math.min(start + chunkSize, lastLineIndex)), start));
  }
  return [...chunks, createChunk(lines.slice(lastLineIndex), lastLineIndex)];
}

export function positionChunks(chunks: LineChunk[], heights: number[]): MeasuredChunk[] {
  let bottom = 0;
  return chunks.map((chunk, index) => {
    bottom += heights[index];
    return { ...chunk, top: bottom - heights[index], height: heights[index] };
  });
}

/** Returns the line at a vertical offset, interpolated within its chunk. */
export function findLineIndexAtOffset(chunks: MeasuredChunk[], offset: number): number {
  const chunk = chunks.findLast(({ top }) => top <= offset) ?? chunks[0];
  const lineOffset = Math.floor(((offset - chunk.top) / chunk.height) * chunk.lineCount);
  return chunk.firstLineIndex + Math.max(0, Math.min(lineOffset, chunk.lineCount - 1));
}

/** Returns `text` up to the end of the line at `lineIndex`. */
export function sliceThroughLine(text: string, lineIndex: number): string {
  return text.split('\n', lineIndex + 1).join('\n');
}
