import type { LogEntry } from '../types';

export const entryWith = (changes: Partial<LogEntry> = {}): LogEntry => ({
  id: 'entry',
  date: '2026-07-01',
  title: 'Example Pike',
  routeId: null,
  distanceM: 12_345.678,
  ascentM: 876.54,
  durationMin: 263,
  summits: [],
  notes: '',
  source: 'manual',
  createdAt: 0,
  ...changes,
});
