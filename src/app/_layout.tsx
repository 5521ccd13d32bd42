export { RootCrashScreen as ErrorBoundary } from '../features/shell/root-crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';
