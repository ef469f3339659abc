import type { EssayPorts } from '../../src/essays';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

export class EssayFakes {
  constructor(readonly hardware: PhoneHardware) {}

  ports(_life: Life): EssayPorts {
    return {};
  }
}
