import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import QueryScreen from "@/src/components/QueryScreen";
import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";
import StackScreen from "@/src/components/StackScreen";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDocument, useDocumentFiles } from "@/src/hooks/useDocuments";

import OwnerReadOnlyBanner from "../records/OwnerReadOnlyBanner";
import DocumentPreview from "./DocumentPreview";
import { useDocumentActions } from "./useDocumentActions";

/** Route params: `{ documentId }`. */
export default function DocumentDetailScreen({ route }) {
  const documentQuery = useDocument(route.params.documentId);
  return (
    <QueryScreen query={documentQuery} title="Document">
      {(document) => <DocumentDetail document={document} />}
    </QueryScreen>
  );
}

function DocumentDetail({ document }) {
  const navigation = useNavigation();
  const { fileViewer } = useAdapters();
  const { openInOtherApp } = useDocumentFiles();
  const formatInstant = useInstantFormatter();
  const { shareAction, reattachAction, deleteAction, openDocumentActions } = useDocumentActions(
    document,
    navigation.goBack,
  );
  const footer = fileViewer.openInOtherApp ? (
    <>
      <Button {...shareAction} variant="secondary" />
      <Button label="Open" icon="open-outline" onPress={() => openInOtherApp(document.id)} />
    </>
  ) : (
    <Button {...shareAction} />
  );

  return (
    <StackScreen
      title={document.title}
      subtitle={`Added ${formatInstant(document.addedAt)}`}
      action={{
        icon: "ellipsis-horizontal",
        label: "Document actions",
        onPress: openDocumentActions,
      }}
      toolbar={
        document.vessel?.isReadOnly ? <OwnerReadOnlyBanner vesselId={document.vesselId} /> : null
      }
      footer={document.isAvailable ? footer : null}
    >
      {document.isAvailable ? (
        <DocumentPreview key={document.uri} document={document} />
      ) : (
        <ScrollingEmptyState
          icon="warning-outline"
          tone="warning"
          title="File unavailable"
          message="The file is no longer on this phone. Attach it again, or delete the document."
          action={reattachAction}
          secondaryAction={deleteAction}
        />
      )}
    </StackScreen>
  );
}
