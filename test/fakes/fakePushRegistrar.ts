export function createFakePushRegistrar() {
  return {};
}
