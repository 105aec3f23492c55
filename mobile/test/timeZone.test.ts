import { resetTimeZone, setTimeZone } from './timeZone';

afterEach(resetTimeZone);

test('setTimeZone changes the local time that Date reports', () => {
  const instant = new Date('2026-06-15T12:00:00Z');

  setTimeZone('Europe/Madrid');
  expect(instant.getHours()).toBe(14);

  setTimeZone('America/New_York');
  expect(instant.getHours()).toBe(8);
});
