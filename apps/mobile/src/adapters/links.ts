import { Linking, Platform } from 'react-native';

const COORDINATE_DECIMAL_COUNT = 6;

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function openMap(lat: number, lng: number): Promise<void> {
  // `toFixed` avoids the exponent with which a number near zero would print.
  const position = [lat, lng].map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT)).join(',');
  return openUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${position}&q=${position}`
      : `geo:${position}?q=${position}`,
  );
}

export function openSubscriptionSettings(): Promise<void> {
  return openUrl(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
}
