export function CheckoutHost() {
  return null;
}
