import { useNavigation, useRoute } from "@react-navigation/native";

import SegmentedControl from "@/src/components/SegmentedControl";
import { useActiveVessel } from "@/src/hooks/useVessels";

import NoVesselState from "../vessels/NoVesselState";
import TabScreen from "./TabScreen";

/**
 * A tab that switches between `sections` (`{ value, label, Component, noVesselMessage? }`) by the
 * route param `section`. `Component` renders `<TabScreen {...tabProps}>` with its own actions. A
 * section with `noVesselMessage` renders only while there is an active vessel.
 */
export default function SectionedTab({ title, sections }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const vessel = useActiveVessel();
  const { value, Component, noVesselMessage } =
    sections.find((section) => section.value === params?.section) ?? sections[0];
  const tabProps = {
    title,
    toolbar: (
      <SegmentedControl
        label={title}
        options={sections}
        value={value}
        onChange={(section) => navigation.setParams({ section })}
      />
    ),
  };

  if (!vessel && noVesselMessage) {
    return (
      <TabScreen {...tabProps}>
        <NoVesselState message={noVesselMessage} />
      </TabScreen>
    );
  }
  return <Component key={vessel?.id} tabProps={tabProps} />;
}
