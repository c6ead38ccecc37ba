/** Something cannot be done as asked. The message is written for the walker, and is shown. */
export class Refusal extends Error {}
