import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListGroup, useBottomInset } from '@/components';
import { spacing } from '@/theme';

import type { BranchMatch } from '../utils/searchBranches';
import { BranchRow } from './BranchRow';

interface BranchListProps {
  matches: BranchMatch[];
  selectedBranchId: string | undefined;
  onSelect: (branchId: string) => void;
  header: ReactNode;
}

export function BranchList({
  matches,
  selectedBranchId,
  onSelect,
  header,
}: BranchListProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.gutter },
      ]}
    >
      {header}
      <ListGroup>
        {matches.map(match => (
          <BranchRow
            key={match.branch.id}
            match={match}
            isSelected={match.branch.id === selectedBranchId}
            onPress={() => onSelect(match.branch.id)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
