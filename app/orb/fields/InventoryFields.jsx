import Button from "@/src/components/Button";
import { showToast } from "@/src/components/toast";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { formatDay } from "@/src/lib/dates";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { formatCount, joinDetails } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";
import { formatTime, formatVolume } from "@/src/orb/wording";

import SoundableField, { setVolume } from "./SoundableField";
import { useInstant } from "./useInstant";

/** The measured content of each tank. The soundings of the inventory's day fill them on request. */
export default function InventoryFields({ form, field, operation, tanks }) {
  const occurredAt = useInstant(form, operation.timeName);
  const timeZone = useAppStore((state) => state.timeZone);
  const inventoryDay = occurredAt && getWallTime(occurredAt, timeZone).day;
  const values = form.getValues();
  const timeOptions = { ...values, blockDay: values[operation.timeName].day };
  const rows = values[field.name].map(({ tankId }, index) => {
    const tank = tanks.find(({ id }) => id === tankId);
    const isSounded = tank.soundedAt && getWallTime(tank.soundedAt, timeZone).day === inventoryDay;
    const soundingTime = isSounded ? formatTime(tank.soundedAt, timeOptions) : null;
    return { name: `${field.name}.${index}.retainedM3`, tank, soundingTime };
  });
  const soundedRows = rows.filter((row) => row.soundingTime);

  function copySoundings() {
    for (const { name, tank } of soundedRows) setVolume(form, name, tank.soundedM3);
    if (soundedRows.length === rows.length) {
      // At the time of its soundings, the inventory cannot override an operation that followed them.
      const lastSoundedAt = rows
        .map(({ tank }) => tank.soundedAt)
        .sort()
        .at(-1);
      form.setValue(operation.timeName, getWallTime(lastSoundedAt, values.timeZone));
    }
    showToast(`Filled in ${soundedRows.length} of ${formatCount(rows.length, "tank")}.`);
  }

  return (
    <>
      {soundedRows.length > 0 ? (
        <Button
          label={`Use the soundings of ${formatDay(inventoryDay, `d${NO_BREAK_SPACE}MMM`)}`}
          icon="download-outline"
          variant="secondary"
          onPress={copySoundings}
        />
      ) : null}
      {rows.map(({ name, tank, soundingTime }) => (
        <SoundableField
          key={name}
          form={form}
          name={name}
          label={tank.name}
          hint={joinDetails([
            `Capacity ${formatVolume(tank.capacityM3)}`,
            soundingTime && `sounded ${formatVolume(tank.soundedM3)} at ${soundingTime}`,
          ])}
          tank={tank}
        />
      ))}
    </>
  );
}
