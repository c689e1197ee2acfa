import { useActiveVessel } from "@/src/hooks/useVessels";

import TabScreen from "../navigation/TabScreen";
import DocumentList from "./DocumentList";
import { useAddDocument } from "./useAddDocument";

export default function DocumentsSection({ tabProps }) {
  const vessel = useActiveVessel();
  const addDocument = useAddDocument(vessel);
  return (
    <TabScreen
      {...tabProps}
      actions={[{ icon: "add", label: "Add document", variant: "primary", onPress: addDocument }]}
    >
      <DocumentList
        vesselId={vessel.id}
        emptyTitle="Keep the ship's papers at hand"
        emptyMessage="Manuals, certificates and photos are copied to this phone, so they open with no signal."
        onAdd={addDocument}
      />
    </TabScreen>
  );
}
