export { LastModeRedirect as default } from '../features/shell/last-mode-redirect';
