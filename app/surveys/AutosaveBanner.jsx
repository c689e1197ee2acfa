import Banner from "@/src/components/Banner";
import Stack from "@/src/components/Stack";
import { getUserMessage } from "@/src/lib/errors";

/** Reports the `error` of `autosave` (see useAutosave). */
export default function AutosaveBanner({ autosave: { error, retrySave } }) {
  return (
    <Stack role="alert" aria-live="assertive">
      <Banner
        tone="danger"
        title="Your latest figures are not stored."
        message={getUserMessage(error)}
        action={{ label: "Retry", onPress: retrySave }}
      />
    </Stack>
  );
}
