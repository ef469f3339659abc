import { ScreenCrash } from '@/shell/layouts/fault-screens';

export { AppCrash as ErrorBoundary } from '@/shell/layouts/fault-screens';
export { RootLayout as default } from '@/shell/layouts/root-layout';

export const unstable_settings = { screenErrorBoundary: ScreenCrash };
