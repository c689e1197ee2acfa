import BunkerCalculatorScreen from "./BunkerCalculatorScreen";

export const CALCULATION_ROUTES = { BunkerCalculator: BunkerCalculatorScreen };
