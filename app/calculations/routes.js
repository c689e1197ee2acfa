import ToolCategoryScreen from "../tools/ToolCategoryScreen";
import BunkerCalculatorScreen from "./BunkerCalculatorScreen";
import CalculatorScreen from "./CalculatorScreen";
import TransferCalculatorScreen from "./TransferCalculatorScreen";

export const CALCULATION_ROUTES = {
  BunkerCalculator: BunkerCalculatorScreen,
  Calculator: CalculatorScreen,
  ToolCategory: ToolCategoryScreen,
  TransferCalculator: TransferCalculatorScreen,
};
