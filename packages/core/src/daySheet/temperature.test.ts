import { describe, expect, it } from 'vitest';

import { convertFromCelsius, convertToCelsius, getTemperatureUnit } from './temperature';

describe('temperature', () => {
  it.each([
    ['en-US', 'fahrenheit'],
    ['es-PR', 'fahrenheit'],
    ['zh-Hans-US', 'fahrenheit'],
    ['en-GB', 'celsius'],
    ['en', 'celsius'],
  ])('on a phone set to %s is in %s', (deviceLocale, expected) => {
    expect(getTemperatureUnit(deviceLocale)).toBe(expected);
  });

  it('reads back every tenth of a degree Fahrenheit as it was typed', () => {
    const typedValues = Array.from({ length: 2500 }, (_, index) => (index - 940) / 10);

    const shownValues = typedValues.map((degrees) =>
      convertFromCelsius(convertToCelsius(degrees, 'fahrenheit'), 'fahrenheit'),
    );

    expect(shownValues).toEqual(typedValues);
  });
});
