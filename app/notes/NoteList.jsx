import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import CardList from "@/src/components/CardList";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import { useStableCallback } from "@/src/hooks/useStableCallback";

import { useNoteActions } from "./useNoteActions";

/** These rows are tall, so fewer than CardList's default fill a screen. */
const INITIAL_ROW_COUNT = 8;
const MemoizedNoteRow = memo(NoteRow);

/** The notes of a paged `query`. Other props go to CardList. */
export default function NoteList({ query, ...listProps }) {
  const openNoteActions = useStableCallback(useNoteActions());
  return (
    <QueryContent query={query}>
      {(notes) => (
        <CardList
          sections={[{ key: "notes", data: notes }]}
          renderRow={(note) => <MemoizedNoteRow {...note} onOpenActions={openNoteActions} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          onEndReached={query.loadNextPage}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

function NoteRow({ id, title, excerpt, onOpenActions }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={excerpt}
      subtitleLineCount={2}
      onPress={() => navigation.navigate("NoteDetail", { noteId: id })}
      onOpenActions={() => onOpenActions({ id, title })}
    />
  );
}
