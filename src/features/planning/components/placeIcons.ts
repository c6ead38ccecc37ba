import type { RecommendedWaypoint } from '@region';
import type { GlyphName } from '@shared/components';

export const PLACE_ICONS: Record<RecommendedWaypoint['kind'], GlyphName> = {
  summit: 'triangle',
  tarn: 'waves',
  pass: 'image-filter-hdr',
  junction: 'sign-direction',
  viewpoint: 'binoculars',
};
