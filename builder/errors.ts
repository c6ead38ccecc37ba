import path from 'node:path';

/** A source or curated list cannot be used. The message names the file and says what is wrong. */
export class SourceError extends Error {
  constructor(file: string, problem: string, line?: number) {
    super(`${path.basename(file)}${line ? `, line ${line}` : ''}: ${problem}`);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
