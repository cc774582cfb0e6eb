export type TemperatureUnit = 'celsius' | 'fahrenheit';

/** The regions whose weather is given in Fahrenheit, according to Unicode's CLDR. */
const FAHRENHEIT_REGION = /-(BS|BZ|KY|PR|PW|US)(-|$)/;

/** `deviceLocale` is the phone's preferred BCP-47 tag. */
export function getTemperatureUnit(deviceLocale = ''): TemperatureUnit {
  return FAHRENHEIT_REGION.test(deviceLocale) ? 'fahrenheit' : 'celsius';
}

/** Returns the temperature in `unit`, to one decimal. */
export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  const degrees = unit === 'celsius' ? temperatureC : temperatureC * 1.8 + 32;
  // Adding 0 turns -0 into 0.
  return Math.round(degrees * 10) / 10 + 0;
}

/** Keeps two decimals, so that a Fahrenheit value reads back as it was typed. */
export function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
  const temperatureC = unit === 'celsius' ? degrees : (degrees - 32) / 1.8;
  return Math.round(temperatureC * 100) / 100 + 0;
}
