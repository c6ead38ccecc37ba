import {
  appendFileSync,
  createReadStream,
  existsSync,
  mkdirSync,
  readdirSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { diagnosticReportSchema, type DiagnosticReport } from '@shared/diagnosticReport';

/** About 200,000 reports. It stops many callers together from filling the disk. */
export const MAX_BYTES_PER_DAY = 20_000_000;

export const diagnosticsFolder = (): string =>
  path.resolve(process.env.DIAGNOSTICS_FOLDER ?? '.diagnostics');

/** Adds a line to the file of the day on which it arrived. False when that file is full. */
export function storeReport(folder: string, report: DiagnosticReport): boolean {
  const file = path.join(folder, `${new Date().toISOString().slice(0, 10)}.jsonl`);
  const size = statSync(file, { throwIfNoEntry: false })?.size ?? 0;
  if (size >= MAX_BYTES_PER_DAY) return false;
  if (size === 0) mkdirSync(folder, { recursive: true });
  // The line break goes first, so that a line cut short by a full disk cannot spoil the next.
  appendFileSync(file, `${size === 0 ? '' : '\n'}${JSON.stringify(report)}`);
  return true;
}

function parseLine(line: string): DiagnosticReport | null {
  try {
    return diagnosticReportSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Every stored report, with null for a line that is not one. */
export async function* storedReports(folder: string): AsyncGenerator<DiagnosticReport | null> {
  if (!existsSync(folder)) return;
  for (const name of readdirSync(folder).filter((file) => file.endsWith('.jsonl'))) {
    for await (const line of createInterface(createReadStream(path.join(folder, name)))) {
      if (line.trim()) yield parseLine(line);
    }
  }
}
