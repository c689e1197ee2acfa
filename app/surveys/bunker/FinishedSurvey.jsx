import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import DetailRow from "@/src/components/DetailRow";
import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import { formatChange, formatNumber } from "@/src/lib/numbers";
import { buildTitleBlock } from "@/src/reports/survey/surveyBlocks";
import { formatTonnes } from "@/src/surveys/surveyMass";

import FigurePair from "../FigurePair";
import { ComparisonCard, ReceivedPanel } from "./ComparisonViews";
import SurveyDocuments from "./SurveyDocuments";
import { useSurveyActions } from "./useSurveyActions";

export default function FinishedSurvey({ survey }) {
  const navigation = useNavigation();
  const openSurveyActions = useSurveyActions();
  const { result } = survey;
  const facts = buildTitleBlock(result).facts.filter((fact) => fact.value);
  return (
    <StackScreen
      title="Bunker survey"
      subtitle={result.port ?? result.vessel.name}
      action={{
        icon: "ellipsis-horizontal",
        label: "Survey actions",
        onPress: () => openSurveyActions(survey, { onDeleted: navigation.goBack }),
      }}
      footer={
        <Button
          label="Survey PDF"
          icon="document-text-outline"
          onPress={() => navigation.navigate("SurveyPdf", { surveyId: survey.id })}
        />
      }
    >
      <ScrollBody>
        <ReadOnlyBanner />
        <ReceivedPanel comparison={result.comparison} massBasis={result.massBasis} />
        <SurveyDocuments survey={survey} />
        <ComparisonCard comparison={result.comparison} />
        <GroupCaption title="Change by tank" />
        <RowGroup>
          {result.tanks.map(({ id, name, opening, closing, changeT }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={`${formatNumber(opening.massT, 3)} to ${formatTonnes(closing.massT)}`}
              trailing={<FigurePair value={formatChange(changeT, "t", 3)} />}
            />
          ))}
        </RowGroup>
        <GroupCaption title="Delivery" />
        <RowGroup>
          {facts.map((fact) => (
            <DetailRow key={fact.label} {...fact} />
          ))}
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
