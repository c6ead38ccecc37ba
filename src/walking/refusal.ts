/** The planner cannot do what was asked. The message is written for the walker. */
export class PlanRefusal extends Error {}
