import { useNavigation } from "@react-navigation/native";

import Banner from "@/src/components/Banner";
import Confirmation from "@/src/components/sheets/Confirmation";
import { showToast } from "@/src/components/toast";
import { useSheets } from "@/src/hooks/useSheets";
import { useVesselMutations } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import { describeVessel } from "./describeVessel";

const DELETION_MESSAGE =
  "This deletes its tanks, soundings, bunker surveys, machinery, work lists, logbook, notes, calculations, documents, certificates and ORB entries. It cannot be undone. Your personal records stay.";

/** Returns `openVesselActions(vessel)`. */
export function useVesselActions() {
  const navigation = useNavigation();
  const { openActions, openSheet } = useSheets();
  const { deleteVessel } = useVesselMutations();
  const guardWrite = useWriteGuard();

  function openExport(vessel) {
    navigation.navigate("VesselExport", { vesselId: vessel.id });
  }

  function renderConfirmation(vessel, closeSheet) {
    function exportFirst() {
      closeSheet();
      openExport(vessel);
    }

    async function runDeletion() {
      await deleteVessel(vessel.id);
      showToast("Vessel deleted.");
    }

    return (
      <Confirmation
        message={DELETION_MESSAGE}
        requiredText={vessel.name}
        confirmLabel="Delete"
        onConfirm={runDeletion}
        onClose={closeSheet}
      >
        <Banner
          message="Want to keep a copy?"
          action={{ label: "Export the vessel first", onPress: exportFirst }}
        />
      </Confirmation>
    );
  }

  function confirmDeletion(vessel) {
    openSheet({
      title: `Delete ${vessel.name}?`,
      renderContent: (closeSheet) => renderConfirmation(vessel, closeSheet),
    });
  }

  return function openVesselActions(vessel) {
    openActions({
      title: vessel.name,
      subtitle: describeVessel(vessel),
      actions: [
        {
          label: "Edit vessel",
          icon: "create-outline",
          onPress: guardWrite(
            () => navigation.navigate("VesselForm", { vesselId: vessel.id }),
            vessel,
          ),
        },
        { label: "Export vessel file", icon: "share-outline", onPress: () => openExport(vessel) },
        {
          label: "Delete vessel",
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => confirmDeletion(vessel),
        },
      ],
    });
  };
}
