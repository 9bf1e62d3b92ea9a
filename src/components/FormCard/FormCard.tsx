import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../Card/Card';
import { DividedChildren } from '../Divider/Divider';
import { useStyles } from './styles';

interface FormCardProps {
  /** The primary action, with any message that belongs above it. */
  footer: ReactNode;
  children: ReactNode;
}

/** The search card on Home, with a divider between its children. */
export function FormCard({ footer, children }: FormCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card variant="elevated" padded={false}>
      <DividedChildren>{children}</DividedChildren>
      <View style={styles.footer}>{footer}</View>
    </Card>
  );
}

/** Lays out its children in equal columns. */
export function FormColumns({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.columns}>
      {Children.map(children, (child, index) => (
        <View style={[styles.column, index > 0 && styles.dividedColumn]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Gives other content the padding of a `FormRow`. */
export function FormCell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return <View style={styles.cell}>{children}</View>;
}
