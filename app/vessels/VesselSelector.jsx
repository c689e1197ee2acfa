import { useNavigation } from "@react-navigation/native";

import QueryContent from "@/src/components/QueryContent";
import ActionList from "@/src/components/sheets/ActionList";
import OptionList from "@/src/components/sheets/OptionList";
import { useActiveVessel, useVesselMutations, useVessels } from "@/src/hooks/useVessels";

import { describeVessel } from "./describeVessel";
import { useAddVessel } from "./useAddVessel";

export default function VesselSelector({ onClose }) {
  const navigation = useNavigation();
  const activeVessel = useActiveVessel();
  const vesselsQuery = useVessels();
  const { selectVessel } = useVesselMutations();
  const addVessel = useAddVessel();
  const actions = [
    { label: "Add vessel", icon: "add", onPress: addVessel },
    {
      label: "Import a vessel file",
      icon: "download-outline",
      onPress: () => navigation.navigate("Restore", { expectedKind: "vessel" }),
    },
    {
      label: "Manage vessels",
      icon: "boat-outline",
      onPress: () => navigation.navigate("VesselList"),
    },
  ];

  return (
    <>
      {activeVessel ? (
        <QueryContent query={vesselsQuery}>
          {(vessels) => (
            <OptionList
              options={vessels.map(buildOption)}
              value={activeVessel.id}
              onSelect={selectVessel}
              onClose={onClose}
            />
          )}
        </QueryContent>
      ) : null}
      <ActionList actions={actions} onClose={onClose} />
    </>
  );
}

function buildOption(vessel) {
  return { value: vessel.id, label: vessel.name, detail: describeVessel(vessel) };
}
