export { LogbookScreen } from './screens/LogbookScreen';
export { LogEntryScreen } from './screens/LogEntryScreen';
export { hasEntry, onEntrySaved } from './services/logbook.service';
