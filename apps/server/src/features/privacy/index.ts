export { privacyHandlers } from './routes';
