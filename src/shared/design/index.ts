export { appTheme } from './appTheme';
export { fontFiles } from './fontFiles';
export * from './tokens';
