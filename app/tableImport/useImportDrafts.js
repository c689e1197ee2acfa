import { useCallback, useState } from "react";

import { createDraft, evaluateDraft, MAX_DRAFT_COUNT } from "@/src/calibration/importDrafts";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useTableImport } from "@/src/hooks/useTableImport";
import { UserFacingError } from "@/src/lib/errors";

/**
 * The tables of one import. Each of `drafts` has an `id` and its `evaluation`, which is computed
 * when the draft changes, so typing in one tank does not resolve the others. `skippedSources` lists
 * the files and sheets without a table as `{ id, name, message }`.
 */
export function useImportDrafts(tanks) {
  const { createId } = useAdapters();
  const { pickTableTexts, readPastedText } = useTableImport();
  const [{ drafts, signs }, setState] = useState({ drafts: [], signs: {} });
  const [skippedSources, setSkippedSources] = useState([]);

  function addTableTexts(tableTexts) {
    assertDraftCount(drafts.length + tableTexts.length);
    const newDrafts = [];
    const newSkippedSources = [];
    for (const { name, text = "", errorMessage } of tableTexts) {
      const draft = { id: createId(), ...createDraft({ name, text }, tanks) };
      const { columns, errors } = draft.source.analysis;
      if (columns.length > 0 || errors[0].lineNumber) newDrafts.push(draft);
      else
        newSkippedSources.push({ id: draft.id, name, message: errorMessage ?? errors[0].message });
    }
    setSkippedSources((sources) => [...sources, ...newSkippedSources]);
    setState((state) => ({
      ...state,
      drafts: [
        ...state.drafts,
        ...newDrafts.map((draft) => addEvaluation(draft, tanks, state.signs)),
      ],
    }));
  }

  const updateDraft = useCallback(
    (id, changes) =>
      setState((state) => ({
        ...state,
        drafts: state.drafts.map((draft) =>
          draft.id === id ? addEvaluation({ ...draft, ...changes }, tanks, state.signs) : draft,
        ),
      })),
    [tanks],
  );

  const removeDraft = useCallback(
    (id) =>
      setState((state) => ({ ...state, drafts: state.drafts.filter((draft) => draft.id !== id) })),
    [],
  );

  function changeSigns(nextSigns) {
    setState((state) => ({
      signs: nextSigns,
      drafts: state.drafts.map((draft) => addEvaluation(draft, tanks, nextSigns)),
    }));
  }

  return {
    drafts,
    signs,
    skippedSources,
    chooseFiles: async () => addTableTexts(await pickTableTexts()),
    pasteTable: async () => addTableTexts([{ name: "", text: await readPastedText() }]),
    updateDraft,
    removeDraft,
    changeSigns,
  };
}

function addEvaluation(draft, tanks, signs) {
  return { ...draft, evaluation: evaluateDraft(draft, { tanks, signs }) };
}

function assertDraftCount(draftCount) {
  if (draftCount <= MAX_DRAFT_COUNT) return;
  throw new UserFacingError(`draftCount ${draftCount} exceeds ${MAX_DRAFT_COUNT}`, {
    code: "invalidInput",
    userMessage: `One import takes at most ${MAX_DRAFT_COUNT} files or sheets.`,
  });
}
