import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon from "@/src/components/Icon";
import Inline from "@/src/components/Inline";
import Stack from "@/src/components/Stack";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";

const AVATAR_SIZE = 56;

export default function ProfileCard({ profile: { name, rank, cocGrade } }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const details = [rank, cocGrade].filter(Boolean).join("\n");

  return (
    <Card accessibilityHint="Edits your profile" onPress={() => navigation.navigate("ProfileForm")}>
      <Inline>
        {isNarrow ? null : <Avatar name={name} />}
        <Stack gap="none" isFlexible>
          <AppText variant="stackTitle">{name ?? "Add your name"}</AppText>
          <AppText variant="secondary">
            {details || "Your name and rank appear on your PDFs."}
          </AppText>
        </Stack>
        <Icon name="create-outline" color="captionText" />
      </Inline>
    </Card>
  );
}

function Avatar({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {name ? (
        <AppText variant="heading" color="resultText" allowFontScaling={false}>
          {buildInitials(name)}
        </AppText>
      ) : (
        <Icon name="person" size={24} color="resultText" />
      )}
    </View>
  );
}

/** Takes the first letter of the first word and of the last word. */
function buildInitials(name) {
  const [firstLetter, ...otherLetters] = name.split(/\s+/).map(([letter]) => letter.toUpperCase());
  return firstLetter + (otherLetters.at(-1) ?? "");
}

const useStyles = createStyleHook((colors) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.resultBackground,
  },
}));
