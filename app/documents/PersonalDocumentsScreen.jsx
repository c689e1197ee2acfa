import StackScreen from "@/src/components/StackScreen";

import DocumentList from "./DocumentList";
import { useAddDocument } from "./useAddDocument";

export default function PersonalDocumentsScreen() {
  const addDocument = useAddDocument(null);
  return (
    <StackScreen
      title="Personal documents"
      action={{ icon: "add", label: "Add document", onPress: addDocument }}
    >
      <DocumentList
        vesselId={null}
        emptyTitle="Your own papers"
        emptyMessage="Contracts, sea service letters and scans stay with you from ship to ship. They are never exported with a vessel."
        onAdd={addDocument}
      />
    </StackScreen>
  );
}
