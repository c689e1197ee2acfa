import { useNavigation } from "@react-navigation/native";
import { useKeyboardState } from "react-native-keyboard-controller";

import FormScreen from "@/src/components/FormScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { joinDetails } from "@/src/lib/text";
import { SURVEY_STEPS } from "@/src/surveys/surveyInputs";

import AutosaveBanner from "../AutosaveBanner";
import { useSurveyActions } from "./useSurveyActions";

/** The frame of each step. The step selector is hidden while the keyboard is open; `panel` stays. */
export default function StepScreen({ editor, panel, footer, children }) {
  const { survey, inputs, autosave, step, setStep } = editor;
  const navigation = useNavigation();
  const openSurveyActions = useSurveyActions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { isReadOnly } = useActiveVessel();
  const isAutosaved = !isReadOnly && !autosave.error;

  function openActions() {
    openSurveyActions(survey, { onDeleted: () => autosave.runUnguarded(navigation.goBack) });
  }

  return (
    <FormScreen
      title="Bunker survey"
      subtitle={joinDetails([inputs.setup.port.trim(), isAutosaved && "Autosaved"])}
      action={{ icon: "ellipsis-horizontal", label: "Survey actions", onPress: openActions }}
      toolbar={
        <>
          {isKeyboardVisible ? null : (
            <SegmentedControl label="Step" options={SURVEY_STEPS} value={step} onChange={setStep} />
          )}
          {autosave.error ? <AutosaveBanner autosave={autosave} /> : panel}
        </>
      }
      footer={footer}
    >
      <ReadOnlyBanner />
      {children}
    </FormScreen>
  );
}
