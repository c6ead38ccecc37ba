import type { RecommendedWaypoint } from '@region';
import type { GlyphName } from '@shared/components';

const KIND_ICONS: Record<RecommendedWaypoint['kind'], GlyphName> = {
  summit: 'triangle',
  tarn: 'waves',
  pass: 'image-filter-hdr',
  junction: 'sign-direction',
  viewpoint: 'binoculars',
};

export function placeIcon({ kind }: RecommendedWaypoint, isScramble: boolean): GlyphName {
  return isScramble ? 'alert-outline' : KIND_ICONS[kind];
}
