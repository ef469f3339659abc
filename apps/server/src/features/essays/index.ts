export { presentEssay } from './essays';
export { photoFolder } from './photos';
export { essayHandlers } from './routes';
export { registerEssayCommands } from './commands';
