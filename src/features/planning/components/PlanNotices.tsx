import { memo, useDeferredValue } from 'react';
import { ActionButton, attempt, Callout } from '@shared/components';
import { palette } from '@shared/design';
import { planProblem, type Plan } from '@walking';
import { scrambleOffer } from '../rules/scrambleOffer';
import { insertAfter } from '../services/planEdits.service';

/** Names the scrambles that a plan takes, and any gap that stops it being saved. */
export const PlanWarnings = memo(function PlanWarnings({ plan }: { plan: Plan }) {
  const scrambles = new Set(plan.legs.flatMap((leg) => leg?.scrambles ?? []));
  return (
    <>
      {plan.legs.includes(null) && (
        <Callout
          tone="error"
          title={planProblem(plan) ?? ''}
          message="Remove or move one of them to save this route."
        />
      )}
      {[...scrambles].map(({ name, reason }) => (
        <Callout key={name} tone="warning" title={`Scramble: ${name}`} message={reason} />
      ))}
    </>
  );
});

/** Names the scrambles that legs go round, and offers each. */
export const ScrambleOffers = memo(function ScrambleOffers({ plan: current }: { plan: Plan }) {
  // Finding them is a second search, which need not hold up drawing the edit.
  const plan = useDeferredValue(current);
  return plan.legs.map((leg, i) => {
    const offer = leg && scrambleOffer(plan.region.network, leg);
    if (!offer) return null;
    const { name, reason } = offer.scramble;
    return (
      <Callout
        key={i}
        tone="info"
        title={`Leg ${i + 1} to ${i + 2} goes round ${name}`}
        message={reason}
      >
        <ActionButton
          look="outlined"
          colour={palette.blue}
          label="Take the scramble"
          accessibilityLabel={`Take the scramble, ${name}`}
          disabled={plan !== current}
          onPress={() =>
            void attempt(
              () => insertAfter(plan.region, i, offer.waypoint),
              'That scramble could not be added.',
            )
          }
        />
      </Callout>
    );
  });
});
