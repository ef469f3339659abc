export { RESET_PAGE_PATH, serveResetPage } from './reset-page';
export { accountRoutes, type AccountOptions } from './routes';
export { forgetExpired } from './sessions';
