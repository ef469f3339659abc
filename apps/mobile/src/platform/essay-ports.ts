import type { EssayPorts } from '@lectern/offline/essays';

export const essayPorts: EssayPorts = {};
