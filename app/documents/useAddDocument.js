import { useNavigation } from "@react-navigation/native";

import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import { useFileSources } from "./useFilePicking";

/** Returns `addDocument()`. A null `vessel` adds a personal document. */
export function useAddDocument(vessel) {
  const navigation = useNavigation();
  const openFileSources = useFileSources();
  const guardWrite = useWriteGuard();

  function openForm(pickedFile) {
    navigation.navigate("DocumentForm", { vesselId: vessel?.id ?? null, pickedFile });
  }

  return guardWrite(() => openFileSources({ title: "Add a document", onPick: openForm }), vessel);
}
