import { View } from "react-native";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import { getUserMessage } from "@/src/lib/errors";

import JobProgress from "./JobProgress";

/**
 * Shows the progress of `fileJob` (see useFileJob) while it runs, and otherwise `children` under
 * its last error. Other props go to StackScreen.
 */
export default function JobScreen({ fileJob, stageLabels, children, ...screenProps }) {
  const { progress, error, cancelJob } = fileJob;
  if (progress) {
    const footer = <Button key="cancel" label="Cancel" variant="secondary" onPress={cancelJob} />;
    return (
      <StackScreen {...screenProps} action={null} footer={footer}>
        <JobProgress progress={progress} stageLabels={stageLabels} />
      </StackScreen>
    );
  }
  return (
    <StackScreen {...screenProps}>
      <ScrollBody>
        {error ? (
          <View role="alert">
            <Banner tone="danger" title="Nothing was changed." message={getUserMessage(error)} />
          </View>
        ) : null}
        {children}
      </ScrollBody>
    </StackScreen>
  );
}
