import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import { describeFile } from "@/src/lib/documentFiles";
import { getDocumentCategory } from "@/src/lib/documentSchema";
import { joinDetails } from "@/src/lib/text";

import FileThumbnail, { THUMBNAIL_SIZE } from "./FileThumbnail";
import { useDocumentActions } from "./useDocumentActions";

function DocumentRow({ document }) {
  const navigation = useNavigation();
  const { openDocumentActions } = useDocumentActions(document);
  const { label, icon } = getDocumentCategory(document.category);
  const fileText = document.isAvailable
    ? describeFile(document.fileUri, document.sizeBytes)
    : "File unavailable";
  const thumbnail = document.isAvailable ? (
    <FileThumbnail uri={document.uri} mime={document.mime} icon={icon} />
  ) : (
    <IconTile icon="warning-outline" tone="warning" size={THUMBNAIL_SIZE} />
  );

  return (
    <ListRow
      title={document.title}
      titleLineCount={4}
      subtitle={joinDetails([label, fileText])}
      leading={thumbnail}
      onPress={() => navigation.navigate("DocumentDetail", { documentId: document.id })}
      onOpenActions={openDocumentActions}
    />
  );
}

// A keystroke in the search field renders the list again with the same rows.
export default memo(DocumentRow);
