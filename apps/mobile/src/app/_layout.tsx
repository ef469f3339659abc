export { CrashScreen as ErrorBoundary } from '@/shell/layouts/fault-screens';
export { RootLayout as default } from '@/shell/layouts/root-layout';
