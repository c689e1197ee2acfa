import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import SearchInput from "@/src/components/fields/SearchInput";
import ListRow from "@/src/components/ListRow";
import NoSearchResults from "@/src/components/NoSearchResults";
import QueryContent from "@/src/components/QueryContent";
import { useNotes } from "@/src/hooks/useNotes";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import TabScreen from "../navigation/TabScreen";
import { useNoteActions } from "./useNoteActions";

export default function NotesSection({ tabProps }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const notesQuery = useNotes(useActiveVessel().id, query);
  const openNoteActions = useNoteActions();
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
      title="Keep what the manual leaves out"
      message="Settings, part numbers and procedures, ready for you and your relief."
      action={{ label: "Write a note", onPress: addNote }}
    />
  );

  function renderRow(note) {
    return (
      <ListRow
        title={note.title}
        titleLineCount={2}
        subtitle={note.excerpt}
        subtitleLineCount={2}
        onPress={() => navigation.navigate("NoteDetail", { noteId: note.id })}
        onOpenActions={() => openNoteActions(note)}
      />
    );
  }

  return (
    <TabScreen
      {...tabProps}
      toolbar={toolbar}
      actions={[{ icon: "add", label: "New note", variant: "primary", onPress: addNote }]}
    >
      <QueryContent query={notesQuery}>
        {(notes) => (
          <CardList
            sections={[{ key: "notes", data: notes }]}
            renderRow={renderRow}
            emptyState={emptyState}
            onEndReached={notesQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
