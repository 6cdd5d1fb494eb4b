import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/theme/layout";

import { CallText } from "./CallText";

const KEYS = [..."123456789*0#"];
const KEY_LETTERS = ["", "ABC", "DEF", "GHI", "JKL", "MNO", "PQRS", "TUV", "WXYZ", "", "+", ""];
const MAX_SHOWN_DIGIT_COUNT = 14;

export function Keypad({ keyStyle }: { keyStyle: ViewStyle }): ReactNode {
  const [digits, setDigits] = useState("");
  return (
    <View style={styles.keypad}>
      <CallText size={26} numberOfLines={1} style={styles.digits}>
        {digits}
      </CallText>
      {KEYS.map((key, index) => (
        <View key={key} style={styles.cell}>
          <Touchable
            aria-label={key}
            onPress={() => setDigits((digits + key).slice(-MAX_SHOWN_DIGIT_COUNT))}
            style={[styles.key, keyStyle]}
          >
            <CallText size={28}>{key}</CallText>
            {/\d/.test(key) && (
              <CallText size={9} style={styles.letters}>
                {KEY_LETTERS[index]}
              </CallText>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  digits: { width: "100%", minHeight: 31 },
  cell: { width: "33.3%", alignItems: "center" },
  key: { alignItems: "center", justifyContent: "center", borderRadius: RADII.round },
  letters: { minHeight: 11, letterSpacing: 1.5 },
});
