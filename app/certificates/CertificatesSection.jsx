import { useNavigation } from "@react-navigation/native";

import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import TabScreen from "../navigation/TabScreen";
import CertificateList from "./CertificateList";

export default function CertificatesSection({ tabProps }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const { openActions } = useSheets();
  const guardWrite = useWriteGuard();

  function openForm({ isForVessel }) {
    navigation.navigate("CertificateForm", { isForVessel });
  }

  function addCertificate() {
    if (!vessel) {
      openForm({ isForVessel: false });
      return;
    }
    openActions({
      title: "Add a certificate",
      subtitle: "Personal certificates stay with you from ship to ship.",
      actions: [
        {
          label: "Vessel certificate",
          icon: "boat-outline",
          onPress: guardWrite(() => openForm({ isForVessel: true })),
        },
        {
          label: "Personal certificate",
          icon: "person-outline",
          onPress: () => openForm({ isForVessel: false }),
        },
      ],
    });
  }

  return (
    <TabScreen
      {...tabProps}
      actions={[
        { icon: "add", label: "Add certificate", variant: "primary", onPress: addCertificate },
      ]}
    >
      <CertificateList vesselId={vessel?.id ?? null} onAdd={addCertificate} />
    </TabScreen>
  );
}
