import { useWatch } from "react-hook-form";

import Banner from "@/src/components/Banner";
import CheckField from "@/src/components/fields/CheckField";
import DateField from "@/src/components/fields/DateField";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import { getCertificateCategory, suggestExpiry } from "@/src/lib/certificateCategories";
import { RENEWAL_STATUS_OPTIONS } from "@/src/lib/certificateStatus";
import { formatDay } from "@/src/lib/dates";
import { REMINDER_TIME } from "@/src/lib/reminderPlan";
import { formatCount } from "@/src/lib/text";

/** The expiry date, and the fields that apply only to a certificate that expires. */
export default function ExpiryFields({ form, savedExpiry }) {
  const { control, setValue, resetField } = form;
  const [category, issued, expires] = useWatch({
    control,
    name: ["category", "issued", "expires"],
  });
  const suggestedExpiry = suggestExpiry({ category, issued });

  function resetDependentFields(nextExpiry) {
    const isRenewed = Boolean(savedExpiry) && nextExpiry > savedExpiry;
    if (isRenewed || !nextExpiry) setValue("renewalStatus", "notStarted");
    // An error in a hidden field would prevent saving with no visible cause.
    if (!nextExpiry) resetField("reminderDaysBefore");
  }

  function applySuggestion() {
    setValue("expires", suggestedExpiry, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <DateField
        control={control}
        name="expires"
        label="Expires"
        placeholder="No expiry"
        isClearable
        onSelect={resetDependentFields}
      />
      {suggestedExpiry && !expires ? (
        <Banner
          message={`Usually valid for ${formatCount(getCertificateCategory(category).validityYears, "year")}, but go by the printed date.`}
          action={{ label: `Set ${formatDay(suggestedExpiry)}`, onPress: applySuggestion }}
        />
      ) : null}
      {expires ? (
        <>
          <NumberField
            control={control}
            name="reminderDaysBefore"
            label="Show as due"
            unit="days before expiry"
            inputMode="numeric"
            isLast
          />
          <CheckField
            control={control}
            name="reminderOn"
            label="Remind me"
            hint={`One notification at ${REMINDER_TIME} when it becomes due`}
          />
          <SegmentedField
            control={control}
            name="renewalStatus"
            label="Renewal"
            options={RENEWAL_STATUS_OPTIONS}
          />
        </>
      ) : null}
    </>
  );
}
