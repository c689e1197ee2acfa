import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { capitalizeText, formatCount, joinDetails } from "@/src/lib/text";
import { formatTonnes, getDeliveryStatus } from "@/src/surveys/surveyMass";

import { useSurveyActions } from "./useSurveyActions";

export default function SurveyRow({ survey }) {
  const navigation = useNavigation();
  const formatInstant = useInstantFormatter();
  const openSurveyActions = useSurveyActions();
  const { setup, comparison } = survey;
  return (
    <ListRow
      title={setup.port.trim() || "Bunker survey"}
      subtitle={joinDetails([
        capitalizeText(formatInstant(survey.occurredAt)),
        formatCount(setup.tanks.length, "tank"),
      ])}
      trailing={
        comparison ? (
          <Stack gap="xs" style={styles.outcome}>
            <AppText variant="figureBold">{formatTonnes(comparison.receivedMassT)}</AppText>
            <StatusChip {...getDeliveryStatus(comparison)} />
          </Stack>
        ) : undefined
      }
      onPress={() => navigation.navigate("BunkerSurvey", { surveyId: survey.id })}
      onLongPress={() => openSurveyActions(survey)}
    />
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: "flex-end" } });
