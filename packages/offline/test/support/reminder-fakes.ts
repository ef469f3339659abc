import type { ReminderPorts } from '../../src/reminders';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

export class ReminderFakes {
  constructor(readonly hardware: PhoneHardware) {}

  ports(_life: Life): ReminderPorts {
    return {};
  }
}
