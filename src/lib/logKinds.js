/** In display order. `label` names one entry and `groupLabel` heads a group of them. */
export const LOG_KINDS = [
  { value: "activity", label: "Activity", groupLabel: "Activities", icon: "pulse-outline" },
  { value: "maintenance", label: "Maintenance", groupLabel: "Maintenance", icon: "build-outline" },
  { value: "outstanding", label: "Outstanding", groupLabel: "Outstanding", icon: "flag-outline" },
  {
    value: "recommendation",
    label: "Recommendation",
    groupLabel: "Recommendations",
    icon: "bulb-outline",
  },
  { value: "watchNote", label: "Watch note", groupLabel: "Watch notes", icon: "eye-outline" },
];

export function getLogKind(kind) {
  return LOG_KINDS.find((entry) => entry.value === kind);
}
