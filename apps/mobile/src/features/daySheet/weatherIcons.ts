import type { Weather } from '@sitelog/protocol';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import type { IconComponent } from '../../ui/Icon';

const WEATHER_ICONS: Record<Weather, IconComponent> = {
  clear: Sun,
  cloudy: Cloud,
  rain: CloudRain,
  wind: Wind,
  snow: Snowflake,
};

export function getWeatherIcon(weather: Weather | null): IconComponent {
  return weather ? WEATHER_ICONS[weather] : Thermometer;
}
