import { useState } from "react";
import { StyleSheet } from "react-native";

import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";
import SearchInput from "@/src/components/fields/SearchInput";
import FilterChips from "@/src/components/FilterChips";
import NoSearchResults from "@/src/components/NoSearchResults";
import QueryContent from "@/src/components/QueryContent";
import Stack from "@/src/components/Stack";
import { useDocuments, useHasDocuments } from "@/src/hooks/useDocuments";
import { DOCUMENT_CATEGORIES, getDocumentCategory } from "@/src/lib/documentSchema";
import { SPACING } from "@/src/theme";

import DocumentRow from "./DocumentRow";

const FILTER_OPTIONS = [{ value: null, label: "All" }, ...DOCUMENT_CATEGORIES];

/** A null `vesselId` lists the personal documents. */
export default function DocumentList({ vesselId, emptyTitle, emptyMessage, onAdd }) {
  const hasDocumentsQuery = useHasDocuments(vesselId);
  const emptyState = (
    <ScrollingEmptyState
      icon="folder-open-outline"
      title={emptyTitle}
      message={emptyMessage}
      action={{ label: "Add a document", onPress: onAdd }}
    />
  );
  return (
    <QueryContent query={hasDocumentsQuery}>
      {(hasDocuments) => (hasDocuments ? <FilteredDocuments vesselId={vesselId} /> : emptyState)}
    </QueryContent>
  );
}

function FilteredDocuments({ vesselId }) {
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(null);
  const documentsQuery = useDocuments(vesselId, { category, query });

  function clearFilters() {
    setQuery("");
    setCategory(null);
  }

  return (
    <>
      <Stack style={styles.filters}>
        <SearchInput label="Search documents" value={query} onChangeText={setQuery} />
        <FilterChips options={FILTER_OPTIONS} value={category} onChange={setCategory} />
      </Stack>
      <QueryContent query={documentsQuery}>
        {(documents) => (
          <CardList
            sections={[{ key: "documents", data: documents }]}
            renderRow={(document) => <DocumentRow document={document} />}
            emptyState={<NoMatches query={query} category={category} onClear={clearFilters} />}
            onEndReached={documentsQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </>
  );
}

function NoMatches({ query, category, onClear }) {
  const action = { label: "Show all documents", variant: "secondary", onPress: onClear };
  if (query.trim()) return <NoSearchResults query={query} action={action} />;
  if (!category) return null;
  const { icon, label } = getDocumentCategory(category);
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={`Nothing under ${label}`}
      message="Choose this category when you add or rename a document."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
