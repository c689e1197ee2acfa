import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";
import Touchable from "@/src/components/Touchable";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { formatNumber, NO_BREAK_SPACE, sumValues } from "@/src/lib/numbers";
import { summarizeTanksByContent } from "@/src/lib/tankBalance";
import { formatCount } from "@/src/lib/text";

const MAIN_CONTENTS = ["HFO", "VLSFO", "MGO", "sludge"];

/** Totals for fuel and sludge, or for every content when the vessel has neither. */
export default function OnBoardPanel({ tanks }) {
  const navigation = useNavigation();
  const formatInstant = useInstantFormatter();
  if (tanks.length === 0) return null;

  const mainTanks = tanks.filter((tank) => MAIN_CONTENTS.includes(tank.content));
  const shownTanks = mainTanks.length > 0 ? mainTanks : tanks;
  const summaries = summarizeTanksByContent(shownTanks);
  const notSoundedCount = sumValues(summaries.map((summary) => summary.notSoundedCount));
  const lastMeasuredAt = shownTanks
    .map((tank) => tank.measuredAt)
    .filter(Boolean)
    .sort()
    .at(-1);

  return (
    <Touchable onPress={() => navigation.navigate("TankList")}>
      <ResultSurface>
        <Inline justify="space-between" gap="xs" wraps>
          <AppText variant="caption" color="resultCaption">
            On board
          </AppText>
          {lastMeasuredAt ? (
            <AppText
              variant="secondary"
              color="resultCaption"
            >{`Last sounded ${formatInstant(lastMeasuredAt)}`}</AppText>
          ) : null}
        </Inline>
        <Inline align="stretch" wraps>
          {summaries.map((summary) => (
            <ContentTotal key={summary.content} {...summary} />
          ))}
        </Inline>
        {notSoundedCount > 0 ? (
          <AppText
            variant="secondary"
            color="resultCaption"
          >{`Leaves out ${formatCount(notSoundedCount, "tank")} not sounded yet.`}</AppText>
        ) : null}
      </ResultSurface>
    </Touchable>
  );
}

function ContentTotal({ label, totalM3, soundedCapacityM3 }) {
  return (
    <Stack gap="xs" style={styles.total}>
      <AppText variant="secondary" color="resultCaption">
        {label}
      </AppText>
      {totalM3 === null ? (
        <AppText variant="rowTitle" color="resultText">
          Not sounded
        </AppText>
      ) : (
        <AppText variant="figureMedium" color="resultText">
          {formatNumber(totalM3, 1)}
          <AppText variant="secondary" color="resultCaption">{`${NO_BREAK_SPACE}m³`}</AppText>
        </AppText>
      )}
      <LevelBar
        fraction={totalM3 === null ? 0 : totalM3 / soundedCapacityM3}
        color="resultAccent"
        trackColor="resultDivider"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: 72, justifyContent: "space-between" },
});
