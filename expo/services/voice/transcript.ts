export interface TranscriptSegment {
  text: string;
  /** An interim segment is a guess that the recogniser's next segment replaces. */
  isFinal: boolean;
}

/** Joins the final segments, and the last segment even if the recogniser never finalised it. */
export function assembleTranscript(segments: TranscriptSegment[]): string {
  const nonEmptySegments = segments.filter(({ text }) => text.trim() !== '');
  return nonEmptySegments
    .filter(({ isFinal }, index) => isFinal || index === nonEmptySegments.length - 1)
    .map(({ text }) => text.trim())
    .join(' ');
}
