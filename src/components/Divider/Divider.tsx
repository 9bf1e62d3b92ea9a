import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useStyles } from './styles';

export function Divider(): ReactElement {
  const styles = useStyles();

  return <View style={styles.line} />;
}

/** Renders a divider between each pair of child elements. */
export function DividedChildren({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
