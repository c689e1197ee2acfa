import { useNavigation } from "@react-navigation/native";

import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { buildOrbDraft, describeOrbDraftChecks } from "@/src/surveys/orbDraft";

/** The drafts that follow from a finished survey. Renders nothing when none applies. */
export default function SurveyDocuments({ survey }) {
  const navigation = useNavigation();
  const { orbUnlocked } = useEntitlement();
  const { openConfirmation } = useSheets();
  const guardWrite = useWriteGuard();
  const isShort = survey.result.comparison.differenceT < 0;
  const orbDraft = orbUnlocked ? buildOrbDraft(survey.result, survey.tanks) : null;
  if (!isShort && !orbDraft) return null;

  function openOrbEntry() {
    navigation.navigate("OrbEntryDetail", { entryId: survey.orbEntryId });
  }

  function confirmOrbEntry() {
    openConfirmation({
      title: "Check these in the ORB entry",
      message: describeOrbDraftChecks(orbDraft),
      confirmLabel: "Draft entry",
      confirmVariant: "primary",
      onConfirm: () => navigation.navigate("OrbEntryForm", orbDraft),
    });
  }

  return (
    <RowGroup>
      {isShort ? (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          title="Letter of protest"
          subtitle="Hand it over before the barge leaves"
          onPress={() => navigation.navigate("ProtestLetter", { surveyId: survey.id })}
        />
      ) : null}
      {orbDraft ? (
        <ListRow
          icon="book-outline"
          title="ORB bunkering entry"
          subtitle={survey.orbEntryId ? "Already drafted" : "Code H, filled in from this survey"}
          onPress={survey.orbEntryId ? openOrbEntry : guardWrite(confirmOrbEntry)}
        />
      ) : null}
    </RowGroup>
  );
}
