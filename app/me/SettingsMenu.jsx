import { useNavigation } from "@react-navigation/native";

import GroupCaption from "@/src/components/GroupCaption";
import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { useReminderProblem } from "@/src/hooks/useReminders";
import { useSetSetting } from "@/src/hooks/useSettings";
import { useSheets } from "@/src/hooks/useSheets";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Follow the phone" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function SettingsMenu() {
  const navigation = useNavigation();
  const { openOptions } = useSheets();
  const setSetting = useSetSetting();
  const appearance = useAppStore((state) => state.appearance);
  const { data: problem } = useReminderProblem();

  function chooseAppearance() {
    openOptions({
      title: "Appearance",
      options: APPEARANCE_OPTIONS,
      value: appearance,
      onSelect: (value) => setSetting("appearance", value),
    });
  }

  return (
    <>
      <GroupCaption title="Settings" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="notifications-outline" tone={problem ? "warning" : "neutral"} />}
          title="Reminders"
          subtitle={problem ? "Reminders cannot reach you" : "Before a certificate expires"}
          onPress={() => navigation.navigate("ReminderSettings")}
        />
        <ListRow
          icon="contrast-outline"
          title="Appearance"
          subtitle={APPEARANCE_OPTIONS.find((option) => option.value === appearance).label}
          onPress={chooseAppearance}
        />
      </RowGroup>
    </>
  );
}
