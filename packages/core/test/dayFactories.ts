import { addCrew, addEquipment } from '../src/daySheet';
import { signDay } from '../src/signOff';
import { createTestClock } from './testClock';

// Each factory takes anything with a `store`, and a day as `{ projectId, date }`.

export const TEST_SIGNATURE = 'M80 200Q140 40 200 170Q260 260 320 130L520 150';

export function createTestCrew({ store }, day, values = {}) {
  const defaults = { company: 'Harlow Concrete', trade: 'Concrete', peopleCount: 9, hours: 8 };
  return addCrew(store, day, { ...defaults, ...values });
}

export function createTestEquipment({ store }, day, values = {}) {
  return addEquipment(store, day, {
    name: 'Tower crane',
    workingHours: 6,
    idleHours: 2,
    ...values,
  });
}

export function signTestDay({ store, clock = createTestClock() }, day, values = {}) {
  const defaults = { signerName: 'A. Inspector', signature: TEST_SIGNATURE };
  return signDay(store, clock, day, { ...defaults, ...values });
}
