import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import StatusChip from "@/src/components/StatusChip";

import { useOpenTab } from "../navigation/useOpenTab";

/** Renders nothing once every step is done. */
export default function SetupSteps({ counts, tanks }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const steps = [
    {
      title: "Add your tanks",
      subtitle: "Paste or import the sounding tables",
      icon: "water-outline",
      isDone: tanks.length > 0,
      onPress: () => navigation.navigate("TankList"),
    },
    {
      title: "List the machinery",
      subtitle: "Particulars, running hours and history",
      icon: "cog-outline",
      isDone: counts.machineryCount > 0,
      onPress: () => navigation.navigate("MachineryList"),
    },
    {
      title: "Plan the day's work",
      subtitle: "Pick ready-made jobs or write your own",
      icon: "construct-outline",
      isDone: Boolean(counts.hasWorkList),
      onPress: () => openTab("Work", { section: "workLists" }),
    },
    {
      title: "Track certificates",
      subtitle: "Get a reminder before each one expires",
      icon: "ribbon-outline",
      isDone: counts.certificateCount > 0,
      onPress: () => openTab("Records", { section: "certificates" }),
    },
  ];
  if (steps.every((step) => step.isDone)) return null;

  return (
    <>
      <SectionHeading title="Set up this vessel" />
      <AppText color="secondaryText">Take these in any order. Each one works on its own.</AppText>
      <RowGroup>
        {steps.map(({ isDone, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={isDone ? <StatusChip label="Done" tone="success" /> : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
