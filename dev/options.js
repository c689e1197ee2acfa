/**
 * The values of each dev option; the first is the default. A browser takes them as URL parameters
 * and a phone from the dev menu. `data` applies to one launch, so a reload keeps the records.
 */
export const DEV_OPTIONS = {
  data: ["keep", "sample", "empty"],
  plan: ["5", "free", "3", "10", "15", "unlimited"],
  orb: ["unlocked", "locked"],
  store: ["grants", "refuses", "cancels", "pending", "offline", "slow", "lapsed"],
  notifications: ["granted", "denied"],
};

export function resolveOptions(selectedOptions) {
  const entries = Object.entries(DEV_OPTIONS).map(([name, values]) => {
    const value = selectedOptions[name] ?? values[0];
    if (!values.includes(value)) {
      throw new Error(`Dev option ${name} is "${value}", expected one of ${values.join(", ")}`);
    }
    return [name, value];
  });
  return Object.fromEntries(entries);
}

export function getVesselLimit({ plan }) {
  return { free: 1, unlimited: -1 }[plan] ?? Number(plan);
}
