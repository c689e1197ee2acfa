const IMO_NUMBER_PATTERN = /^(?:IMO)?\s*(\d{7})$/i;

/** Accepts "9074729" or "IMO 9074729". Returns `{ value }`, null when blank, or `{ errorMessage }`. */
export function parseImoNumber(input) {
  const text = String(input ?? "").trim();
  if (text === "") return { value: null };
  const imoNumber = IMO_NUMBER_PATTERN.exec(text)?.[1];
  if (!imoNumber) return { errorMessage: "An IMO number has 7 digits." };
  if (calculateCheckDigit(imoNumber) !== Number(imoNumber[6])) {
    return { errorMessage: "The check digit does not match. Look for a mistyped digit." };
  }
  return { value: imoNumber };
}

/** The first six digits have the weights 7 to 2; the check digit is their weighted sum modulo 10. */
function calculateCheckDigit(imoNumber) {
  const digits = [...imoNumber.slice(0, 6)].map(Number);
  return digits.reduce((sum, digit, index) => sum + digit * (7 - index), 0) % 10;
}
