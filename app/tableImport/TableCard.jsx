import { describeTable } from "@/src/calibration/tableText";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";

import CalibrationCurve from "../tanks/CalibrationCurve";

export default function TableCard({ table }) {
  return (
    <Card>
      <AppText variant="label">{describeTable(table)}</AppText>
      <CalibrationCurve calibration={table.calibration} />
    </Card>
  );
}
