import { Refusal } from '@shared/refusal';

/** A route cannot be planned or walked as asked. */
export class PlanRefusal extends Refusal {}
