/** Returns the `index` and `fraction` of the interval that holds `key`, among ascending keys. */
export function findInterval({ keyCount, getKey, key }) {
  let index = 0;
  let upperIndex = keyCount - 1;
  while (upperIndex - index > 1) {
    const middleIndex = Math.floor((index + upperIndex) / 2);
    if (getKey(middleIndex) <= key) index = middleIndex;
    else upperIndex = middleIndex;
  }
  if (key === getKey(upperIndex)) return { index: upperIndex, fraction: 0 };
  return { index, fraction: (key - getKey(index)) / (getKey(upperIndex) - getKey(index)) };
}

/** Interpolates linearly in an interval from findInterval. A tabulated key gives its exact value. */
export function interpolateValue({ index, fraction }, getValue) {
  const lowerValue = getValue(index);
  return fraction === 0 ? lowerValue : lowerValue + fraction * (getValue(index + 1) - lowerValue);
}
