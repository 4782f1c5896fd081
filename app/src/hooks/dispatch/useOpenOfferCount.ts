export function useOpenOfferCount(): number {
  return 0;
}
