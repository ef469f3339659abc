import type { DownloadPorts } from '../../src/downloads';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

export class DownloadFakes {
  constructor(readonly hardware: PhoneHardware) {}

  ports(_life: Life): DownloadPorts {
    return {};
  }
}
