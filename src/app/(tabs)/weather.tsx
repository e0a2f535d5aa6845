import { WeatherScreen } from '@/features/weather/weather-screen';

export default function WeatherRoute() {
  return <WeatherScreen />;
}
