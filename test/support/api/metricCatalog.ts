function defineMetric(metric, unit, precision, min, max, imperial = {}) {
  const conversion = { unit, precision, factor: 1, offset: 0, ...imperial };
  return { metric, unit, precision, min, max, imperial: conversion };
}

export const metricCatalog = [
  defineMetric('temperature', '°C', 1, -80, 200, { unit: '°F', factor: 1.8, offset: 32 }),
  defineMetric('humidity', '%', 0, -5, 110),
  defineMetric('soil_moisture', '%', 1, -5, 110),
  defineMetric('water_level', '%', 0, -5, 110),
  defineMetric('battery', '%', 0, -5, 110),
  defineMetric('current', 'A', 1, -2000, 2000),
  defineMetric('power', 'W', 0, -1_000_000, 1_000_000),
  defineMetric('pressure', 'kPa', 0, -110, 50_000, {
    unit: 'psi',
    factor: 0.1450377377,
    precision: 1,
  }),
  defineMetric('flow_rate', 'L/min', 1, -1000, 60_000, { unit: 'gal/min', factor: 0.2641720524 }),
];
