import { type ReactNode, type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/typography";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** For a field that a card's title or an icon already explains. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isRound?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string;
  /** For a narrow field, whose row shows the message instead. */
  isErrorMessageHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isRound = false,
  icon,
  trailing,
  errorMessage,
  isErrorMessageHidden = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" weight="medium">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isRound && styles.roundBox,
          isFocused && styles.focusedBox,
          !!errorMessage && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={19} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          // The fields describe other people, so the user's own autofill data never fits.
          autoComplete="off"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {!isErrorMessageHidden && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: "transparent",
    backgroundColor: colors.inputBackground,
  },
  roundBox: { borderRadius: RADII.round },
  focusedBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.negative },
  // No lineHeight: on iOS it pushes a single line of text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multilineInput: {
    minHeight: 112,
    maxHeight: 240,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: "top",
  },
}));
