import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { moveCriterion } from "@/db/criteria";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import type { Criterion } from "@/domain/rating";
import { createThemedStyles } from "@/theme/theme-context";

import { formatWeight } from "./criterion-weights";
import { CriterionSheet } from "./CriterionSheet";
import { useCriteriaQuery } from "./use-criteria-query";

export function CriteriaScreen(): ReactNode {
  const query = useCriteriaQuery();
  const [editor, setEditor] = useState<{ criterion?: Criterion } | null>(null);

  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="What matters to you" title="Rating criteria" />}
      footer={<Button icon="add" label="Add a criterion" onPress={() => setEditor({})} />}
    >
      <QueryContent query={query}>
        {(criteria) =>
          criteria.length === 0 ? (
            <EmptyState
              icon="options-outline"
              title="Nothing to rate yet"
              message="Add what you look for in someone, and how much it counts."
            />
          ) : (
            <>
              <AppText color="textSecondary">
                Everyone is scored on the same list. Tap one to rename it or change how much it counts.
              </AppText>
              <ListCard>
                {criteria.map((criterion, index) => (
                  <CriterionRow
                    key={criterion.id}
                    criterion={criterion}
                    isFirst={index === 0}
                    isLast={index === criteria.length - 1}
                    onEdit={() => setEditor({ criterion })}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryContent>
      {editor && (
        <CriterionSheet
          criterion={editor.criterion}
          allCriteria={query.data ?? []}
          onClose={() => setEditor(null)}
        />
      )}
    </ScreenContainer>
  );
}

interface CriterionRowProps {
  criterion: Criterion;
  isFirst: boolean;
  isLast: boolean;
  onEdit(): void;
}

function CriterionRow({ criterion, isFirst, isLast, onEdit }: CriterionRowProps): ReactNode {
  const styles = useStyles();
  const move = useDatabaseMutation((transaction, indexOffset: -1 | 1) =>
    moveCriterion(transaction, criterion.id, indexOffset),
  );
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ListRow
          title={criterion.name}
          subtitle={formatWeight(criterion.weight)}
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <View style={styles.moveButtons}>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={`Move ${criterion.name} up`}
          disabled={isFirst}
          onPress={() => move.mutate(-1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={`Move ${criterion.name} down`}
          disabled={isLast}
          onPress={() => move.mutate(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  name: { flex: 1 },
  moveButtons: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
