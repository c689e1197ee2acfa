import LogbookSection from "../logbook/LogbookSection";
import SectionedTab from "../navigation/SectionedTab";
import NotesSection from "../notes/NotesSection";
import WorkListsSection from "../workLists/WorkListsSection";

const SECTIONS = [
  {
    value: "workLists",
    label: "Work lists",
    Component: WorkListsSection,
    noVesselMessage: "Add a vessel to plan its work and tick jobs off.",
  },
  {
    value: "logbook",
    label: "Logbook",
    Component: LogbookSection,
    noVesselMessage: "Add a vessel to keep its daily log.",
  },
  {
    value: "notes",
    label: "Notes",
    Component: NotesSection,
    noVesselMessage: "Add a vessel to keep technical notes about it.",
  },
];

export default function WorkScreen() {
  return <SectionedTab title="Work" sections={SECTIONS} />;
}
