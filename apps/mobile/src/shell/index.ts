export { useEngine, useSession } from './contexts';
