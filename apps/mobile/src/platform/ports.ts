import { type Ports, systemClock } from '@lectern/offline';
import { randomUUID } from 'expo-crypto';
import { essayPorts } from './essay-ports';
import { downloadPorts } from './media-files';
import { network } from './network';
import { reminderPorts } from './reminder-ports';
import { reportError } from './report-error';
import { secrets } from './secrets';
import { serverAddress } from './server-address';
import { settings } from './settings';
import { openDatabase } from './sql';

/** The platform as the engine sees it. Throws when the server's address is unusable. */
export function createPorts(): Ports {
  return {
    serverUrl: serverAddress(),
    clock: systemClock,
    randomId: randomUUID,
    reportError,
    openDatabase,
    secrets,
    settings,
    network,
    ...downloadPorts,
    ...essayPorts,
    ...reminderPorts,
  };
}
