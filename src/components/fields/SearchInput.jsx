import { StyleSheet, View } from "react-native";

import { NAME_MAX_LENGTH } from "@/src/lib/schemas";
import { SPACING } from "@/src/theme";

import Icon from "../Icon";
import IconButton from "../IconButton";
import InputBox from "./InputBox";

/** `label` is both the placeholder and the accessible name. */
export default function SearchInput({ label, value, onChangeText, ...inputProps }) {
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={NAME_MAX_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      isLast
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={18} color="captionText" />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            variant="subtle"
            label="Clear search"
            onPress={() => onChangeText("")}
          />
        ) : null
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: SPACING.md } });
