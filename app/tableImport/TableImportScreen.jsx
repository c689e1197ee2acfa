import { useState } from "react";

import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import FormScreen from "@/src/components/FormScreen";
import GroupCaption from "@/src/components/GroupCaption";
import Inline from "@/src/components/Inline";
import ListRow from "@/src/components/ListRow";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import RowGroup from "@/src/components/RowGroup";
import { useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { formatCount, joinDetails } from "@/src/lib/text";

import AssumedUnitsQuestion from "./AssumedUnitsQuestion";
import DraftCard from "./DraftCard";
import SignQuestions from "./SignQuestions";
import { useImportAction } from "./useImportAction";
import { useImportDrafts } from "./useImportDrafts";

const TITLE = "Import sounding tables";

export default function TableImportScreen() {
  const vessel = useActiveVessel();
  const tanksQuery = useTanks(vessel.id);
  return (
    <QueryScreen query={tanksQuery} title={TITLE}>
      {(tanks) => <TableImport vessel={vessel} tanks={tanks} />}
    </QueryScreen>
  );
}

function TableImport({ vessel, tanks }) {
  const { drafts, signs, skippedSources, ...actions } = useImportDrafts(tanks);
  const importDrafts = useImportAction(drafts);
  // Until the user expands or collapses a table, a single one is expanded.
  const [expandedId = drafts.length === 1 ? drafts[0].id : null, setExpandedId] = useState();
  const readyCount = drafts.filter(({ evaluation }) => evaluation.entry).length;
  const summary = joinDetails([
    `${readyCount} of ${drafts.length} ready`,
    skippedSources.length > 0 && `${skippedSources.length} unread`,
  ]);
  const footer = drafts.length > 0 && (
    <Button label={`Import ${formatCount(drafts.length, "table")}`} onPress={importDrafts} />
  );

  return (
    <FormScreen title={TITLE} subtitle={vessel.name} footer={footer}>
      <ReadOnlyBanner />
      {drafts.length === 0 ? (
        <>
          <SkippedSources sources={skippedSources} />
          <EmptyState
            icon="download-outline"
            title="Set up every tank at once"
            message="Choose Excel, CSV or text files. Each sheet or file becomes a tank, and you check how it was read before anything is saved."
            action={{ label: "Choose files", onPress: actions.chooseFiles }}
            secondaryAction={{ label: "Paste table", onPress: actions.pasteTable }}
          />
        </>
      ) : (
        <>
          <SignQuestions
            signNames={drafts.flatMap(({ evaluation }) => evaluation.table.signNames)}
            signs={signs}
            onChange={actions.changeSigns}
          />
          <AssumedUnitsQuestion drafts={drafts} onChange={actions.updateDraft} />
          <GroupCaption title="Tables" summary={summary} />
          {drafts.map((draft) => (
            <DraftCard
              key={draft.id}
              draft={draft}
              tanks={tanks}
              isExpanded={draft.id === expandedId}
              onExpand={setExpandedId}
              onChange={actions.updateDraft}
              onRemove={actions.removeDraft}
            />
          ))}
          <SkippedSources sources={skippedSources} />
          <Inline align="stretch">
            <Button variant="secondary" label="Add files" onPress={actions.chooseFiles} />
            <Button variant="secondary" label="Paste table" onPress={actions.pasteTable} />
          </Inline>
        </>
      )}
    </FormScreen>
  );
}

function SkippedSources({ sources }) {
  if (sources.length === 0) return null;
  return (
    <>
      <GroupCaption title="Unread files and sheets" />
      <RowGroup>
        {sources.map(({ id, name, message }) => (
          <ListRow
            key={id}
            icon="document-outline"
            title={name || "Pasted text"}
            subtitle={message}
          />
        ))}
      </RowGroup>
    </>
  );
}
