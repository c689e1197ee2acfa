import { analyzeTable } from "./analyzeTable";
import { resolveTable } from "./resolveTable";

/**
 * Reads a typed, pasted or exported sounding table. The result has `calibration`, `trimTable`,
 * `heelTable`, `referenceHeightCm`, `errors` and `questions`. `options` holds the choices of
 * analyzeTable and the answers of resolveTable; screens call the two separately, so that an answer
 * does not read every cell again.
 */
export function parseCalibrationTable(text, options = {}) {
  return resolveTable(analyzeTable(text, options), options);
}
