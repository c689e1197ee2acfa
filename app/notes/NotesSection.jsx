import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import DeferredContent from "@/src/components/DeferredContent";
import EmptyState from "@/src/components/EmptyState";
import SearchInput from "@/src/components/fields/SearchInput";
import NoSearchResults from "@/src/components/NoSearchResults";
import { useNotes } from "@/src/hooks/useNotes";
import { useScrollReset } from "@/src/hooks/useScrollReset";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import TabScreen from "../navigation/TabScreen";
import NoteList from "./NoteList";

export default function NotesSection({ tabProps }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const notesQuery = useNotes(useActiveVessel().id, query);
  const listRef = useScrollReset(query);
  const guardWrite = useWriteGuard();
  const addNote = guardWrite(() => navigation.navigate("NoteForm"));

  const toolbar = (
    <>
      {tabProps.toolbar}
      <SearchInput label="Search notes" value={query} onChangeText={setQuery} />
    </>
  );
  const emptyState = query.trim() ? (
    <NoSearchResults query={query} />
  ) : (
    <EmptyState
      icon="reader-outline"
      title="Keep technical notes"
      message="Settings, part numbers and procedures, ready for you and your reliever."
      action={{ label: "Write a note", onPress: addNote }}
    />
  );

  return (
    <TabScreen
      {...tabProps}
      toolbar={toolbar}
      actions={[{ icon: "add", label: "New note", variant: "primary", onPress: addNote }]}
    >
      <DeferredContent>
        <NoteList ref={listRef} query={notesQuery} emptyState={emptyState} />
      </DeferredContent>
    </TabScreen>
  );
}
