export function createFakeCalendar() {
  return { openEventEditor: jest.fn(async () => {}) };
}
