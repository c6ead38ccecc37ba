export { CrashScreenBoundary } from './components/CrashScreenBoundary';
export { DiagnosticsSettings } from './components/DiagnosticsSettings';
export { DiagnosticsSwitch } from './components/DiagnosticsSwitch';
export { recordEvent, startDiagnostics } from './services/diagnostics.service';
export { noteNoticeSeen } from './services/sending.service';
