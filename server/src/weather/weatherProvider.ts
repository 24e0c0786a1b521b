export interface ForecastHour {
  /** The end of the hour that `precipMm` covers, and the instant of `tempC`. */
  at: Date;
  tempC: number | null;
  precipMm: number | null;
  precipProb: number | null;
}

export interface WeatherProvider {
  fetchForecast(location: { lat: number; lon: number }): Promise<ForecastHour[]>;
}
