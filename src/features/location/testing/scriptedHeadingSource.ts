import type { Heading, HeadingSource } from '../types';

/** Replays headings to whoever is watching, one for each call to `playNext`. */
export function scriptedHeadingSource(script: Heading[]): HeadingSource & { playNext(): void } {
  const watchers = new Set<(heading: Heading) => void>();
  const left = [...script];
  return {
    watch(onHeading) {
      watchers.add(onHeading);
      return () => void watchers.delete(onHeading);
    },
    playNext() {
      const heading = left.shift();
      for (const onHeading of watchers) onHeading(heading);
    },
  };
}
