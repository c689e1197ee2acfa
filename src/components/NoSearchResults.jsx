import EmptyState from "./EmptyState";

export default function NoSearchResults({ query, action }) {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="Nothing found"
      message={`Nothing matches "${query.trim()}". Try fewer or shorter words.`}
      action={action}
    />
  );
}
