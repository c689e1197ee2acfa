import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useTankMutations } from "@/src/hooks/useTanks";
import { formatChange, formatQuantity } from "@/src/lib/numbers";
import { capitalizeText, joinDetails } from "@/src/lib/text";

const EVENT_ICONS = {
  opening: "flag-outline",
  sounding: "analytics-outline",
  survey: "clipboard-outline",
  transfer: "swap-horizontal-outline",
  orb: "book-outline",
};
const DELETABLE_KINDS = ["opening", "sounding"];
const MARKER_SIZE = 28;

/** One event on a tank's timeline. It opens the ORB entry, survey or transfer that made it. */
export default function TankEventRow({ event, isFirst, isLast }) {
  const navigation = useNavigation();
  const formatInstant = useInstantFormatter();
  const { openActions } = useSheets();
  const { deleteSounding } = useTankMutations();
  const buildDeleteAction = useDeleteAction();
  const styles = useStyles();
  const isDeletable = DELETABLE_KINDS.includes(event.kind);
  const formatVolume = event.isMeasurement ? formatQuantity : formatChange;
  const timeText = capitalizeText(formatInstant(event.occurredAt));
  const sourceRoute = getSourceRoute(event);

  function openSource() {
    navigation.navigate(sourceRoute.name, sourceRoute.params);
  }

  function openEventActions() {
    const { trimM, heelDeg } = event.reading ?? {};
    openActions({
      title: `${event.description}: ${formatVolume(event.volumeM3, "m³", 3)}`,
      subtitle: joinDetails([
        timeText,
        trimM && describeTrim(trimM),
        heelDeg && describeHeel(heelDeg),
      ]),
      actions: [
        buildDeleteAction({
          noun: "reading",
          message: "The balance will follow the tank's remaining history.",
          onDelete: () => deleteSounding(event.id),
        }),
      ],
    });
  }

  return (
    <ListRow
      leading={<TimelineMarker event={event} isFirst={isFirst} isLast={isLast} />}
      title={event.description}
      subtitle={timeText}
      trailing={
        <>
          <AppText variant={event.isMeasurement ? "figureBold" : "figure"}>
            {formatVolume(event.volumeM3, null, 3)}
          </AppText>
          {isDeletable ? null : (
            <View style={styles.accessory}>
              {sourceRoute ? <Icon name="chevron-forward" size={18} color="captionText" /> : null}
            </View>
          )}
        </>
      }
      onPress={sourceRoute ? openSource : undefined}
      onOpenActions={isDeletable ? openEventActions : undefined}
    />
  );
}

function getSourceRoute({ orbEntryId, bunkerSurveyId, calculationId }) {
  if (orbEntryId) return { name: "OrbEntryDetail", params: { entryId: orbEntryId } };
  if (bunkerSurveyId) return { name: "BunkerSurvey", params: { surveyId: bunkerSurveyId } };
  if (calculationId) return { name: "TransferCalculator", params: { calculationId } };
  return null;
}

/** A measurement has a filled marker, and a change has an outlined one. */
function TimelineMarker({ event: { kind, isMeasurement }, isFirst, isLast }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.connector, isFirst && styles.hidden]} />
      <View style={[styles.marker, isMeasurement && styles.filledMarker]}>
        <Icon name={EVENT_ICONS[kind]} size={14} color={isMeasurement ? "inverseText" : "accent"} />
      </View>
      <View style={[styles.connector, isLast && styles.hidden]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margin spans the row's padding, so the connectors of adjacent rows meet.
  track: { alignSelf: "stretch", alignItems: "center", marginVertical: -10 },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  hidden: { opacity: 0 },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: MARKER_SIZE / 2,
  },
  filledMarker: { backgroundColor: colors.accent },
  // Takes the width of the "more" button, so that the figures of all rows align.
  accessory: { width: 22 },
}));
