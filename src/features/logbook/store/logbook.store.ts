import { create } from 'zustand';
import type { LogEntry, MonthTotals } from '../types';

interface LogbookView {
  status: 'unread' | 'ready' | 'failed';
  /** The newest entries, as far as the list has been scrolled. */
  entries: readonly LogEntry[];
  hasOlder: boolean;
  months: readonly MonthTotals[];
  distinctSummits: number;
}

export const useLogbook = create<LogbookView>(() => ({
  status: 'unread',
  entries: [],
  hasOlder: false,
  months: [],
  distinctSummits: 0,
}));
