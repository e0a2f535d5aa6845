export type Gradient = readonly [string, string];

/** The same in both themes. Text on them is `onMedia`. */
export const weatherGradients = {
  clear: ['#115FB8', '#2674CB'],
  clearNight: ['#131C45', '#2B3A7A'],
  partlyCloudy: ['#32608C', '#47759F'],
  partlyCloudyNight: ['#1C2640', '#3A4868'],
  cloudy: ['#48586A', '#607288'],
  haze: ['#5F5F73', '#8A6F57'],
  hazeNight: ['#2B2637', '#54495A'],
  fog: ['#535D69', '#6A7480'],
  dust: ['#7F4E1E', '#9C6829'],
  wind: ['#1A5F69', '#2C7C85'],
  lightRain: ['#30506A', '#476B87'],
  rain: ['#243A50', '#3B556D'],
  heavyRain: ['#17283C', '#2A4262'],
  thunderstorm: ['#2A2448', '#4F4178'],
  hail: ['#2F3F5C', '#526489'],
  cyclone: ['#15333D', '#2B5763'],
  heat: ['#A3300F', '#C15412'],
  cold: ['#24587E', '#35789F'],
} as const satisfies Record<string, Gradient>;

/** A range bar's colour scale. It is absolute, so a temperature has one colour in every city. */
export const temperatureScale = {
  temperaturesC: [5, 15, 22, 28, 36, 44],
  colors: ['#4A8DF0', '#4FBBE0', '#A5CF6B', '#FFC21A', '#FA8A1E', '#E5432B'],
} as const;
