import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import StatusChip from "@/src/components/StatusChip";

import { useOpenTab } from "../navigation/useOpenTab";

const DONE_CHIP = { label: "Done", tone: "success" };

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
      chip: buildExpiryChip(counts),
      onPress: () => openTab("Records", { section: "certificates" }),
    },
  ];
  if (steps.every((step) => step.isDone)) return null;

  return (
    <>
      <SectionHeading title="Set up this vessel" />
      <AppText color="secondaryText">Take these in any order. Each one works on its own.</AppText>
      <RowGroup>
        {steps.map(({ isDone, subtitle, chip = DONE_CHIP, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            subtitle={isDone ? null : subtitle}
            trailing={isDone ? <StatusChip {...chip} /> : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** A new vessel has no count tiles, so its certificate step carries their warning, if any. */
function buildExpiryChip({ expiredCertificateCount, expiringCertificateCount }) {
  if (expiredCertificateCount > 0) {
    return { label: `${expiredCertificateCount} expired`, tone: "danger" };
  }
  if (expiringCertificateCount > 0) {
    return { label: `${expiringCertificateCount} expiring`, tone: "warning" };
  }
  return undefined;
}
