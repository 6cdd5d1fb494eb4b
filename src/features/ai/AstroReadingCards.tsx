import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GlossyCircle } from "@/components/GlossyCircle";
import { ZodiacIcon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import type { AstroReading } from "@/domain/ai/tasks";
import { formatZodiacSign, type ZodiacSign } from "@/domain/zodiac";
import { PHOTO_COLORS, PORTRAIT_GRADIENTS } from "@/theme/colors";
import { SPACING } from "@/theme/layout";

interface AstroReadingCardsProps {
  reading: AstroReading;
  ownSign: ZodiacSign;
  otherSign: ZodiacSign;
}

export function AstroReadingCards({ reading, ownSign, otherSign }: AstroReadingCardsProps): ReactNode {
  return (
    <>
      <Card style={styles.summary}>
        <View style={styles.signs}>
          <GlossyCircle size={56} colors={PORTRAIT_GRADIENTS.periwinkle}>
            <ZodiacIcon sign={ownSign} size={28} style={styles.glyph} />
          </GlossyCircle>
          <GlossyCircle size={56} colors={PORTRAIT_GRADIENTS.peach}>
            <ZodiacIcon sign={otherSign} size={28} style={styles.glyph} />
          </GlossyCircle>
        </View>
        <AppText variant="overline" align="center">
          {formatZodiacSign(ownSign)} and {formatZodiacSign(otherSign)}
        </AppText>
        <AppText variant="heading" role="heading" align="center">
          {reading.headline}
        </AppText>
        <AppText color="textSecondary" align="center">
          {reading.summary}
        </AppText>
      </Card>
      <ListCard>
        <ListRow icon="heart-outline" title="Where you click" subtitle={reading.strength} />
        <ListRow icon="flash-outline" title="Where you clash" subtitle={reading.challenge} />
        <ListRow icon="bulb-outline" title="Try this" subtitle={reading.tip} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  signs: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm, marginVertical: SPACING.xs },
  glyph: { color: PHOTO_COLORS.initial },
});
