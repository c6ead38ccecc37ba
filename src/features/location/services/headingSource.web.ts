import type { HeadingSource } from '../types';

/** A browser offers no magnetometer. */
export const headingSource: HeadingSource = {
  watch(onHeading) {
    onHeading({ status: 'absent' });
    return () => undefined;
  },
};
