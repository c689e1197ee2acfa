import StackScreen from "@/src/components/StackScreen";

import CertificateList from "./CertificateList";

export default function PersonalCertificatesScreen({ navigation }) {
  function addCertificate() {
    navigation.navigate("CertificateForm");
  }

  return (
    <StackScreen
      title="Personal certificates"
      action={{ icon: "add", label: "Add certificate", onPress: addCertificate }}
    >
      <CertificateList vesselId={null} onAdd={addCertificate} />
    </StackScreen>
  );
}
