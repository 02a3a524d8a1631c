import { act } from '@testing-library/react-native';

/** Triggers the refresh control of the scroll view that contains `element`. */
export async function pullToRefresh(element) {
  const { refreshControl } = element.props;
  await (refreshControl
    ? act(() => refreshControl.props.onRefresh())
    : pullToRefresh(element.parent));
}
