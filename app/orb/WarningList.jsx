import Banner from "@/src/components/Banner";

const TONES = { retainedOutOfRange: "danger", rateNotChecked: "neutral" };

/** `getAction(warning)` can return a Banner action that resolves the warning. */
export default function WarningList({ warnings, getAction }) {
  return warnings.map((warning) => (
    <Banner
      key={warning.message}
      tone={TONES[warning.checkId] ?? "warning"}
      title={warning.title}
      message={warning.message}
      action={getAction?.(warning)}
    />
  ));
}
