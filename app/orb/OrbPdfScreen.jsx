import { useForm, useWatch } from "react-hook-form";

import DateField from "@/src/components/fields/DateField";
import FieldRow from "@/src/components/fields/FieldRow";
import QueryScreen from "@/src/components/QueryScreen";
import { useOrbOverview, useOrbReport } from "@/src/hooks/useOrb";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { addCalendarDays } from "@/src/lib/dates";

import ReportPreview from "../reports/ReportPreview";

const TITLE = "ORB entries PDF";
const DEFAULT_PERIOD_DAYS = 30;

export default function OrbPdfScreen() {
  const vessel = useActiveVessel();
  return (
    <QueryScreen query={useOrbOverview(vessel.id)} title={TITLE}>
      {({ bookDay }) => <PeriodReport vessel={vessel} bookDay={bookDay} />}
    </QueryScreen>
  );
}

function PeriodReport({ vessel, bookDay }) {
  const { control, setValue } = useForm({
    defaultValues: { startDay: addCalendarDays(bookDay, -DEFAULT_PERIOD_DAYS), endDay: bookDay },
  });
  const { startDay, endDay } = useWatch({ control });
  const reportQuery = useOrbReport(vessel.id, { startDay, endDay });

  // A day chosen beyond the other end moves that end, so the period is never reversed.
  const toolbar = (
    <FieldRow>
      <DateField
        control={control}
        name="startDay"
        label="From"
        onSelect={(day) => day > endDay && setValue("endDay", day)}
      />
      <DateField
        control={control}
        name="endDay"
        label="To"
        onSelect={(day) => day < startDay && setValue("startDay", day)}
      />
    </FieldRow>
  );
  return (
    <ReportPreview title={TITLE} subtitle={vessel.name} toolbar={toolbar} query={reportQuery} />
  );
}
