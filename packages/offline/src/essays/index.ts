export { Essays } from './essays';
export type { EssayPorts } from './ports';
