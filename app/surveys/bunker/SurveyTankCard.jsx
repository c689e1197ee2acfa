import { memo } from "react";

import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import StatusChip from "@/src/components/StatusChip";
import { formatQuantity } from "@/src/lib/numbers";
import { formatTonnes } from "@/src/surveys/surveyMass";

import FigurePair from "../FigurePair";

/**
 * The card is expanded when it has `children`. It is memoized, so a keystroke renders no collapsed
 * card. `onExpand` receives `index`, or -1 to collapse.
 */
export default memo(function SurveyTankCard({
  index,
  name,
  summary,
  onExpand,
  children,
  ...statusProps
}) {
  const isExpanded = Boolean(children);
  return (
    <Card hasPadding={false}>
      <ListRow
        title={name}
        subtitle={isExpanded ? null : summary}
        trailing={<TankStatus {...statusProps} isExpanded={isExpanded} />}
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? -1 : index)}
      />
      {isExpanded ? <Divider /> : null}
      {children}
    </Card>
  );
});

function TankStatus({ massT, volumeM3, isEntered, isExpanded }) {
  if (massT !== undefined) {
    return <FigurePair value={formatTonnes(massT)} detail={formatQuantity(volumeM3, "m³", 3)} />;
  }
  if (isEntered && !isExpanded) return <StatusChip label="Check" tone="warning" />;
  return <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="captionText" />;
}
