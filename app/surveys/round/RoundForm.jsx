import { createRef, useCallback, useDeferredValue, useMemo, useState } from "react";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DeferredContent from "@/src/components/DeferredContent";
import FormScreen from "@/src/components/FormScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { formatCount } from "@/src/lib/text";
import { evaluateRound, findStaleInstant, summarizeRound } from "@/src/surveys/soundingRound";

import AutosaveBanner from "../AutosaveBanner";
import TrimHeelFields from "../TrimHeelFields";
import RoundTankRow from "./RoundTankRow";
import { ContentTotalPanel, ContentTotals } from "./RoundTotals";
import { useRoundActions } from "./useRoundActions";
import { useRoundDraft } from "./useRoundDraft";

/** The rows are not virtualized, because the Next key needs the following field to be mounted. */
export default function RoundForm({ title, vesselId, tanks, initialDraft }) {
  const { clock } = useAdapters();
  const formatInstant = useInstantFormatter();
  const [focusedIndex, setFocusedIndex] = useState(0);
  const inputRefs = useMemo(() => tanks.map(() => createRef()), [tanks]);
  const focusRow = useCallback((index) => inputRefs[index]?.current.focus(), [inputRefs]);
  const round = useRoundDraft(vesselId, initialDraft);
  const actions = useRoundActions({ vesselId, tanks, round, focusRow });

  // Trim and heel change every row, so they apply in an interruptible render.
  const trimM = useDeferredValue(round.draft.trimM);
  const heelDeg = useDeferredValue(round.draft.heelDeg);
  const draft = { ...round.draft, trimM, heelDeg };
  const rows = evaluateRound({ tanks, draft, now: clock.getNow() });
  const enteredRows = rows.filter((row) => row.input);
  const readCount = enteredRows.filter((row) => !row.errors).length;
  const staleInstant = findStaleInstant(rows);
  const totals = summarizeRound(rows);
  const focusedTotal = totals.find(({ content }) => content === tanks[focusedIndex]?.content);

  return (
    <FormScreen
      title={title}
      subtitle={`${readCount} of ${formatCount(tanks.length, "tank")} read`}
      action={{
        icon: "ellipsis-horizontal",
        label: "Round actions",
        onPress: actions.openRoundActions,
      }}
      toolbar={
        round.autosave.error ? (
          <AutosaveBanner autosave={round.autosave} />
        ) : (
          <ContentTotalPanel total={focusedTotal ?? totals[0]} />
        )
      }
      footer={
        <Button
          label="Save round"
          isDisabled={enteredRows.length === 0}
          onPress={actions.submitRound}
        />
      }
    >
      <ReadOnlyBanner />
      {staleInstant ? (
        <Banner
          tone="warning"
          title={`Unsaved round from ${formatInstant(staleInstant)}.`}
          message="Saving records its readings at that time. A figure that you retype counts as read now."
          action={{ label: "Start a new round", onPress: actions.confirmRestart }}
        />
      ) : null}
      <TrimHeelFields control={round.control} tanks={tanks} enteredRows={enteredRows} />
      <Card hasPadding={false}>
        {rows.map(({ tank, reading, volumeM3, errors, isStale }, index) => (
          <RoundTankRow
            key={tank.id}
            tank={tank}
            index={index}
            isLast={index === rows.length - 1}
            inputRef={inputRefs[index]}
            reading={reading}
            volumeM3={volumeM3}
            errorMessage={errors && Object.values(errors)[0]}
            isStale={isStale}
            onChange={round.setReading}
            onFocus={setFocusedIndex}
            focusRow={focusRow}
          />
        ))}
      </Card>
      <DeferredContent>
        <ContentTotals totals={totals} />
      </DeferredContent>
    </FormScreen>
  );
}
