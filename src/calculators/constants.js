// Each value is fixed by definition.
export const GRAVITY_M_PER_S2 = 9.80665;
export const ATMOSPHERE_BAR = 1.01325;
export const ZERO_CELSIUS_K = 273.15;
export const NAUTICAL_MILE_M = 1852;
export const BARREL_M3 = 0.158987294928;
export const METRIC_HORSEPOWER_KW = 0.73549875;
export const MECHANICAL_HORSEPOWER_KW = 0.7456998715822702;
