export { privacyHandlers } from './routes';
export { registerPrivacyCommands } from './commands';
