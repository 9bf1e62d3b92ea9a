import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

/** Defers the evaluation of a view's library from launch to the view's first render. */
export function createLazyView<Props extends { style?: StyleProp<ViewStyle> }>(
  loadView: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const LoadedView = lazy(async () => ({ default: await loadView() }));

  return function LazyView(props: Props): ReactElement {
    return (
      <Suspense fallback={<View style={props.style} />}>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}
