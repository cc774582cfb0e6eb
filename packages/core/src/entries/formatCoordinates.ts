/** Five decimals are about a metre. */
const DECIMAL_COUNT = 5;

/** Returns `53.79312, -1.53874` in every locale, which is the form that maps accept when pasted. */
export function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
