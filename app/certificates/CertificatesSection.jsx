import TabScreen from "../navigation/TabScreen";

export default function CertificatesSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
