/** A browser draws no clock over the page. */
export function ClockBlur() {
  return null;
}
