import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import Banner from "@/src/components/Banner";
import SelectField from "@/src/components/fields/SelectField";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { buildTankOption } from "@/src/lib/tankContents";

import { useAddVessel } from "../vessels/useAddVessel";

const NO_TANK_OPTION = { value: null, label: "No tank" };

/** A sounding or ullage needs a tank; a volume does not. */
export default function BunkerTankField({ form, tanks, onSelect }) {
  const { mode, tankId, readingCm } = form.values;
  const isRequired = mode !== "volume";
  const options = useMemo(() => {
    const tankOptions = tanks.map(buildTankOption);
    return isRequired ? tankOptions : [NO_TANK_OPTION, ...tankOptions];
  }, [tanks, isRequired]);
  if (tanks.length === 0) return isRequired ? <MissingTankBanner /> : null;

  const isMissing = isRequired && readingCm !== "" && !tanks.some((tank) => tank.id === tankId);
  return (
    <SelectField
      control={form.control}
      name="tankId"
      label="Tank"
      options={options}
      errorMessage={isMissing ? "Choose the tank that you measured." : undefined}
      onSelect={onSelect}
    />
  );
}

function MissingTankBanner() {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const addVessel = useAddVessel();
  const guardWrite = useWriteGuard();
  const action = vessel
    ? { label: "Add a tank", onPress: guardWrite(() => navigation.navigate("TankForm")) }
    : { label: "Add your vessel", onPress: addVessel };
  return (
    <Banner message="A sounding or ullage needs a tank with its sounding table." action={action} />
  );
}
